import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createRequiredContext} from '../../shared/utils/createRequiredContext';
import {layout} from '../../styles/layout';
import {colors, radii, shadows, spacing} from '../../styles/theme';
import {AppText} from '../AppText';

const TOAST_KINDS = {
  success: {Icon: CircleCheck, backgroundColor: colors.text, durationMs: 2500},
  error: {Icon: CircleAlert, backgroundColor: colors.danger, durationMs: 6000},
};

/** Keeps a toast above the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 148;

type ToastKind = keyof typeof TOAST_KINDS;

export const [ToastContext, useToast] =
  createRequiredContext<(message: string, kind?: ToastKind) => void>(
    'ToastContext',
  );

export const [HideToastContext, useHideToast] =
  createRequiredContext<() => void>('HideToastContext');

export const ToastProvider = ({children}: {children: ReactNode}) => {
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<
    {message: string} & (typeof TOAST_KINDS)[ToastKind]
  >();

  const showToast = useCallback(
    (message: string, kind: ToastKind = 'success') => {
      AccessibilityInfo.announceForAccessibility(message);
      setToast({message, ...TOAST_KINDS[kind]});
    },
    [],
  );

  const hideToast = useCallback(() => setToast(undefined), []);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(hideToast, toast.durationMs);
      return () => clearTimeout(timer);
    }
  }, [hideToast, toast]);

  return (
    <ToastContext value={showToast}>
      <HideToastContext value={hideToast}>{children}</HideToastContext>
      {/* Always mounted: it learns the keyboard's height only from keyboard events. */}
      <KeyboardAvoidingView
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.container]}>
        {toast && (
          <View
            role="status"
            style={[
              layout.row,
              styles.toast,
              {
                marginBottom: insets.bottom + BOTTOM_OFFSET,
                backgroundColor: toast.backgroundColor,
              },
            ]}>
            <toast.Icon size={18} color={colors.onAction} />
            <AppText
              variant="label"
              color={colors.onAction}
              style={layout.shrink}>
              {toast.message}
            </AppText>
          </View>
        )}
      </KeyboardAvoidingView>
    </ToastContext>
  );
};

const styles = StyleSheet.create({
  container: {justifyContent: 'flex-end', pointerEvents: 'none'},
  toast: {
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    boxShadow: shadows.raised,
  },
});
