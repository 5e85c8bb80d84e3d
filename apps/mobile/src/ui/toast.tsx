import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Toaster, toast } from 'sonner-native';
import { Button } from './button';
import { t } from './texts';
import { radius, typeScale, useColors } from './theme';

// The text is the id, so that pressing twice does not pile up two of the same.
export const showSuccess = (message: string, description?: string) =>
  toast.success(message, { id: message, description, ...(description && { duration: 8000 }) });

let offeringRetry: string | undefined;

export function dismissRetry() {
  if (offeringRetry) toast.dismiss(offeringRetry);
  offeringRetry = undefined;
}

export function showError(message: string, retry?: () => void) {
  if (!retry) return toast.error(message, { id: message, important: true });
  offeringRetry = message;
  const onPress = () => {
    dismissRetry();
    retry();
  };
  return toast.error(message, {
    id: message,
    important: true,
    duration: 10_000,
    action: <Button kind="secondary" label={t('retry')} onPress={onPress} />,
  });
}

export const dismissToasts = () => toast.dismiss();

/** Clear of a screen's main action and the tabs under it. */
const ABOVE_THE_BARS = 160;

export function ToastHost() {
  const colors = useColors();
  return (
    <Toaster
      invert
      position="bottom-center"
      offset={ABOVE_THE_BARS}
      // Unlike its own, these also run in a browser.
      animation={{ enter: FadeInDown, exit: FadeOut }}
      toastOptions={{
        style: {
          backgroundColor: colors.ink,
          borderRadius: radius.control,
        },
        titleStyle: { ...typeScale.detail, color: colors.ground },
        descriptionStyle: { ...typeScale.caption, color: colors.ground },
      }}
    />
  );
}
