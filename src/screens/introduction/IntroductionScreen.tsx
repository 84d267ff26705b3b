import { clsx } from 'clsx';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button } from '../../components/buttons/Button';
import {
  IntroductionIllustration,
  type IntroductionTopic,
} from '../../components/illustrations/IntroductionIllustration';
import { Logo } from '../../components/illustrations/Logo';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useServices } from '../../providers/ServicesContext';

const TOPICS: IntroductionTopic[] = ['schedule', 'makeups', 'progress'];
const CONTROLS_HEIGHT = 240;
const TEXT_HEIGHT = 170;
const MIN_ILLUSTRATION_SIZE = 96;
const MAX_ILLUSTRATION_SIZE = 300;

export function IntroductionScreen() {
  const { t } = useTranslation(['help', 'common']);
  const { preferencesStore } = useServices();
  const { width, height, fontScale } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === TOPICS.length - 1;
  const illustrationSize = Math.min(
    MAX_ILLUSTRATION_SIZE,
    height - CONTROLS_HEIGHT - TEXT_HEIGHT * fontScale,
  );

  // The navigator drops this screen once the preference is set.
  const finishIntroduction = () => preferencesStore.setState({ hasSeenIntroduction: true });
  const showNextPage = () =>
    pagerRef.current?.scrollTo({ x: (pageIndex + 1) * width, animated: !isMotionReduced });

  return (
    <Screen
      hasOwnScroll
      header={
        <View className="min-h-16 flex-row items-center gap-2.5 pl-4">
          <Logo size={36} />
          <Text variant="section" className="flex-1">
            {t('common:appName')}
          </Text>
          <Button
            isCompact
            variant="plain"
            label={t('introduction.skip')}
            onPress={finishIntroduction}
          />
        </View>
      }
      footer={
        <Button
          label={t(isLastPage ? 'introduction.finish' : 'introduction.next')}
          onPress={isLastPage ? finishIntroduction : showNextPage}
        />
      }
    >
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        tabIndex={0}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setPageIndex(Math.round(nativeEvent.contentOffset.x / width))
        }
      >
        {TOPICS.map((topic) => (
          <View key={topic} className="h-full" style={{ width }}>
            <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-4 py-2">
              {illustrationSize >= MIN_ILLUSTRATION_SIZE && (
                <View className="mb-4">
                  <IntroductionIllustration topic={topic} size={illustrationSize} />
                </View>
              )}
              <Text variant="screenTitle" role="heading" className="text-center">
                {t(`introduction.${topic}.title`)}
              </Text>
              <Text color="textMuted" className="max-w-80 text-center">
                {t(`introduction.${topic}.message`)}
              </Text>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View aria-hidden className="flex-row justify-center gap-2 py-5">
        {TOPICS.map((topic, index) => (
          <View
            key={topic}
            className={clsx(
              'h-2 rounded-full',
              index === pageIndex ? 'w-6 bg-primary' : 'w-2 bg-borderStrong',
            )}
          />
        ))}
      </View>
    </Screen>
  );
}
