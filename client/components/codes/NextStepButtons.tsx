import type { DisposalCode } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space, textRoom } from '@/constants/theme';

import { Button } from '../Button';

interface Props {
  /** The active code to show next, if there is one. */
  next: DisposalCode | undefined;
  onNext: (codeId: string) => void;
  onNew: () => void;
  onDone: () => void;
}

/** Where to go from a code that has ended: to the next bag, or home. */
export function NextStepButtons({ next, onNext, onNew, onDone }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.buttons}>
      <View style={styles.minor}>
        <Button look="secondary" label={t('codes.done')} onPress={onDone} />
      </View>
      <View style={styles.major}>
        {next ? (
          <Button
            label={t('codes.nextIs', { category: t(`categories.${next.category}.name`) })}
            onPress={() => onNext(next.id)}
          />
        ) : (
          <Button icon="add" label={t('codes.new')} onPress={onNew} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap-reverse', gap: space.small },
  minor: { flexGrow: 1 },
  major: { flexGrow: 3, flexShrink: 1, flexBasis: textRoom(170) },
});
