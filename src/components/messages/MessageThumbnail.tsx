import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { Pressable, View } from 'react-native';
import { useServices } from '../../providers/ServicesContext';
import type { ImageSize } from '../../services/deviceInterfaces';
import { RemoteImage } from './RemoteImage';
import { isDelivered, type ThreadItem } from './threadItems';

const MIN_ASPECT_RATIO = 0.75;
const MAX_ASPECT_RATIO = 2;

interface MessageThumbnailProps {
  item: ThreadItem;
  imageSize: ImageSize;
  label: string;
}

export function MessageThumbnail({ item, imageSize, label }: MessageThumbnailProps) {
  const { imageStorage } = useServices();
  const navigation = useNavigation();
  const aspectRatio = Math.min(
    Math.max(imageSize.width / imageSize.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );

  return (
    <View className="w-full bg-surfaceMuted" style={{ aspectRatio }}>
      {isDelivered(item) ? (
        <Pressable
          role="button"
          aria-label={label}
          className="flex-1 active:opacity-80"
          onPress={() => navigation.navigate('MessageImage', { messageId: item.id })}
        >
          <RemoteImage path={item.imageUrl ?? ''} contentFit="cover" label="" />
        </Pressable>
      ) : (
        <Image
          source={{ uri: imageStorage.getImageUri(item.clientId) }}
          recyclingKey={item.clientId}
          accessibilityLabel={label}
          style={{ flex: 1 }}
        />
      )}
    </View>
  );
}
