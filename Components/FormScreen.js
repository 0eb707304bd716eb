import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BottomBar } from './BottomBar';
import { Screen } from './Screen';
import { ScreenScrollView } from './ScreenScrollView';

/**
 * A scrolling form whose buttons and failure message stay above the keyboard. `errorSummary` names
 * invalid fields that may be scrolled out of view.
 */
export function FormScreen({
  control,
  header,
  primaryButton,
  secondaryButton,
  scrollRef,
  errorSummary,
  children,
}) {
  const insets = useSafeAreaInsets();
  const { errors } = useFormState({ control });
  const [barHeight, setBarHeight] = useState(0);

  return (
    <Screen>
      {header}
      <ScreenScrollView ref={scrollRef} bottomOffset={barHeight}>
        {children}
      </ScreenScrollView>
      <KeyboardStickyView offset={{ opened: insets.bottom }}>
        <BottomBar
          primaryButton={primaryButton}
          secondaryButton={secondaryButton}
          errorMessage={errors.root?.message ?? errorSummary}
          onLayout={(event) => setBarHeight(event.nativeEvent.layout.height)}
        />
      </KeyboardStickyView>
    </Screen>
  );
}
