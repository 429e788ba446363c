import { palette } from '@recycling/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { pageColumn, radius, space } from '@/constants/theme';

import { Notice } from './Notice';

const toastIn =
  (tone: 'good' | 'warning' | 'danger'): ToastConfig[string] =>
  // eslint-disable-next-line react/display-name -- the library calls this as a plain function
  ({ isVisible, text1 }) =>
    isVisible && text1 ? (
      <View style={styles.column}>
        <View style={styles.lifted}>
          <Notice tone={tone} text={text1} />
        </View>
      </View>
    ) : null;

// The library starts out with a hidden toast of the type `success`.
const config: ToastConfig = {
  success: () => null,
  good: toastIn('good'),
  warning: toastIn('warning'),
  danger: toastIn('danger'),
};

/** Draws what `showToast` is given. */
export function Toasts(): ReactElement {
  return <Toast config={config} topOffset={useSafeAreaInsets().top + space.small} />;
}

const styles = StyleSheet.create({
  column: pageColumn,
  lifted: { borderRadius: radius.control, boxShadow: `0 6px 20px ${palette.text}33` },
});
