import { FadeInDown, FadeOut } from 'react-native-reanimated';
import { Toaster, toast } from 'sonner-native';
import { t } from './texts';
import { radius, touchTarget, typeScale, useColors } from './theme';

// The text is the id, so that pressing twice does not pile up two of the same.
export const showSuccess = (message: string) => toast.success(message, { id: message });

export const showError = (message: string, retry?: () => void) =>
  toast.error(message, {
    id: message,
    important: true,
    ...(retry && {
      duration: 10_000,
      action: {
        label: t('retry'),
        onClick: () => {
          toast.dismiss(message);
          retry();
        },
      },
    }),
  });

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
        actionButtonStyle: {
          minHeight: touchTarget,
          justifyContent: 'center',
          backgroundColor: colors.paleLeaf,
          borderColor: colors.paleLeaf,
        },
        actionButtonTextStyle: { ...typeScale.detail, color: colors.leaf },
      }}
    />
  );
}
