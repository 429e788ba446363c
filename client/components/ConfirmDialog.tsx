import { palette } from '@recycling/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { radius, space } from '@/constants/theme';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useReducedMotion } from '@/hooks/useReducedMotion';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import { Notice } from './Notice';

interface Props {
  title: string;
  message: string;
  /** Left out when there is nothing to confirm any more. */
  confirmLabel?: string;
  dismissLabel: string;
  /** Left out until the user has chosen what the dialog asks for. */
  onConfirm?: () => void;
  onDismiss: () => void;
  isDestructive?: boolean;
  /** The mutation that confirming starts, for its spinner and its error. */
  write?: { isPending: boolean; failure?: { text: string; isOutcomeUnknown: boolean } };
  children?: ReactNode;
}

/** A question at the foot of the screen, open for as long as it is rendered. `Alert` does nothing on the web. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  dismissLabel,
  onConfirm,
  onDismiss,
  isDestructive,
  write,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const animation = useReducedMotion() ? 'none' : 'fade';
  const isOpening = useDoubleTapGuard();
  // A request cannot be cancelled, so the dialog stays open until its outcome is shown.
  const canDismiss = !write?.isPending;
  // After a lost reply, "Cancel" or "Keep it" would claim that nothing has happened.
  const mayBeDone = write?.failure?.isOutcomeUnknown;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={animation}
      aria-label={title}
      onRequestClose={() => canDismiss && onDismiss()}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.shade}>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.room, { paddingTop: top + space.gap, paddingBottom: bottom + space.gap }]}
        >
          <Card style={[styles.dialog, isOpening && styles.untouchable]}>
            <AppText variant="section" role="heading" aria-level={2}>
              {title}
            </AppText>
            <AppText color={palette.hintOnWell} style={styles.message}>
              {message}
            </AppText>
            {children}
            {write?.failure && <Notice tone="danger" text={write.failure.text} />}
            {confirmLabel !== undefined && (
              <Button
                look={isDestructive ? 'danger' : 'primary'}
                label={confirmLabel}
                isBusy={write?.isPending}
                disabled={!onConfirm}
                onPress={() => onConfirm?.()}
              />
            )}
            <Button
              look="secondary"
              label={mayBeDone ? t('map.close') : dismissLabel}
              disabled={!canDismiss}
              onPress={onDismiss}
            />
          </Card>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  shade: { flex: 1, backgroundColor: `${palette.text}99` },
  room: { flexGrow: 1, justifyContent: 'flex-end', paddingHorizontal: space.gap },
  dialog: { width: '100%', maxWidth: 440, alignSelf: 'center', padding: space.gutter, borderRadius: radius.hero },
  untouchable: { pointerEvents: 'none' },
  message: { marginBottom: space.small },
});
