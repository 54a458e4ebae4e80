import { t } from 'i18next';
import { useEffect, useRef, type ReactNode } from 'react';
import type { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ButtonRow, PillButton } from '@/components/PillButton';
import { checkAnswers, useAnswersForm } from '@/hooks/useAnswersForm';
import { useBackButton } from '@/hooks/useBackButton';
import { FullScreenLayout } from '@/layouts/Page.layout';
import { Intro } from './components/Intro';
import { SegmentedProgress } from './components/SegmentedProgress';
import { useOnboarding, type Onboarding } from './hooks/useOnboarding';
import { STEPS } from './steps/steps';

function StepPage({ place, answers, keep, back, next }: Onboarding): ReactNode {
  const { name, asks, Drawing, Fields } = STEPS[place] ?? STEPS[0];
  const form = useAnswersForm(answers, asks);
  const scroll = useRef<ScrollView>(null);
  const introHeight = useRef(0);
  const animated = !useReducedMotion();
  const isLast = place === STEPS.length - 1;
  const position = { place: place + 1, count: STEPS.length };

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name: changed }) => {
          keep(values);
          // A goal opens more questions, which start below the screen's edge.
          if (changed === 'goal')
            requestAnimationFrame(() => scroll.current?.scrollTo({ y: introHeight.current, animated }));
        },
      }),
    [form, keep, animated],
  );
  const goBack = place > 0 ? (): void => back(form.getValues()) : undefined;
  useBackButton(goBack);

  async function goOn(): Promise<void> {
    if (await checkAnswers(form, asks)) await next(form.getValues());
    // A text field with a problem takes the focus; the disclaimer's box has to be brought into view.
    else if (isLast) requestAnimationFrame(() => scroll.current?.scrollToEnd({ animated }));
  }

  return (
    <FullScreenLayout
      scrollRef={scroll}
      header={
        <SegmentedProgress
          {...position}
          label={t('onboarding.position', position)}
          className="px-4 pt-5 pb-2"
        />
      }
      footer={
        <ButtonRow>
          {goBack && (
            <PillButton
              variant="secondary"
              className="grow basis-32"
              label={t('common.back')}
              onPress={goBack}
            />
          )}
          <PillButton
            className="grow basis-32"
            label={t(isLast ? 'onboarding.finish' : 'common.next')}
            onPress={goOn}
          />
        </ButtonRow>
      }
    >
      <Intro
        drawing={<Drawing />}
        compact={isLast}
        title={t(`onboarding.${name}.title`)}
        text={t(`onboarding.${name}.text`)}
        onLayout={({ nativeEvent }) =>
          (introHeight.current = nativeEvent.layout.y + nativeEvent.layout.height)
        }
      />
      <Fields form={form} onDone={goOn} />
    </FullScreenLayout>
  );
}

export function OnboardingScreen(): ReactNode {
  const onboarding = useOnboarding();
  return <StepPage key={onboarding.place} {...onboarding} />;
}
