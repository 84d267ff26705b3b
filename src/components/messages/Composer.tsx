import { clsx } from 'clsx';
import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useQueueMessage } from '../../hooks/useOutbox';
import { useServices } from '../../providers/ServicesContext';
import { ApiError } from '../../services/ApiError';
import type { LocalImage } from '../../services/deviceInterfaces';
import { IconButton } from '../buttons/IconButton';
import { showErrorToast } from '../feedback/toasts';
import { Icon } from '../icons/Icon';
import { TextInput } from '../inputs/TextInput';
import { Text } from '../text/Text';

const MAX_BODY_LENGTH = 2000;
const LENGTH_WARNING_THRESHOLD = 100;
const INPUT_STYLE = { maxHeight: 132, paddingHorizontal: 16, paddingTop: 13, paddingBottom: 13 };

/** Holds the draft itself, so that typing re-renders nothing outside it. */
export function Composer() {
  const { t } = useTranslation('messages', { keyPrefix: 'composer' });
  const { imagePicker } = useServices();
  const queueMessage = useQueueMessage();
  const isLargeText = useIsLargeText();
  const [body, setBody] = useState('');
  const [image, setImage] = useState<LocalImage | null>(null);
  const canSend = body.trim() !== '' || image !== null;
  const remainingLength = MAX_BODY_LENGTH - body.length;

  async function attachImage() {
    try {
      setImage((await imagePicker.pickImage()) ?? image);
    } catch {
      showErrorToast(new ApiError('image_unreadable'));
    }
  }

  async function sendDraft() {
    setBody('');
    setImage(null);
    try {
      await queueMessage({ body: body.trim(), image });
    } catch {
      setBody((newerBody) => body + newerBody);
      showErrorToast(new ApiError('image_unreadable'));
    }
  }

  return (
    <View className="gap-1 border-t border-border bg-surface py-2 pl-1 pr-3">
      {image && (
        <View className="flex-row items-center gap-3 pb-1 pl-3">
          <Image
            source={{ uri: image.uri }}
            style={{ width: 64, height: 64, borderRadius: 14 }}
            accessibilityLabel=""
          />
          <Text variant="captionStrong" color="textMuted" className="flex-1">
            {t('attachedPhoto')}
          </Text>
          <IconButton icon="close" label={t('removePhoto')} onPress={() => setImage(null)} />
        </View>
      )}
      {remainingLength <= LENGTH_WARNING_THRESHOLD && (
        <Text variant="caption" color="textMuted" className="text-right">
          {t('remaining', { count: remainingLength })}
        </Text>
      )}
      <View className="flex-row items-end">
        <IconButton
          icon="image-outline"
          color="primary"
          size={26}
          label={t('addPhoto')}
          onPress={attachImage}
        />
        <View className="mr-2 min-h-12 flex-1 justify-center rounded-3xl bg-background">
          <TextInput
            multiline
            numberOfLines={body === '' ? 1 : undefined}
            aria-label={t('label')}
            placeholder={t(isLargeText ? 'shortLabel' : 'label')}
            maxLength={MAX_BODY_LENGTH}
            value={body}
            onChangeText={setBody}
            style={INPUT_STYLE}
          />
        </View>
        <Pressable
          role="button"
          aria-label={t('send')}
          disabled={!canSend}
          onPress={sendDraft}
          className={clsx(
            'h-12 w-12 items-center justify-center rounded-full active:opacity-70',
            canSend ? 'bg-primary' : 'bg-surfaceMuted',
          )}
        >
          <Icon name="send" color={canSend ? 'onPrimary' : 'textMuted'} />
        </Pressable>
      </View>
    </View>
  );
}
