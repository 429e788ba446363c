import { type DisposalCode, tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeRow } from '@/components/codes/CodeRow';
import { IconButton } from '@/components/IconButton';
import { Section } from '@/components/Section';

interface Props {
  codes: DisposalCode[];
  onOpen: (codeId: string) => void;
  /** Left out with no signal. */
  onCancel: ((code: DisposalCode) => void) | undefined;
}

/** Stands in for the tiles while no code can be made. */
export function ExistingCodes({ codes, onOpen, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('home.activeCodes')}>
      {codes.map((code) => (
        <CodeRow
          key={code.id}
          code={code}
          onOpen={onOpen}
          action={
            onCancel && (
              <IconButton
                icon="trash-outline"
                color={tones.danger.ink}
                label={t('codes.cancelNamed', { category: t(`categories.${code.category}.name`) })}
                onPress={() => onCancel(code)}
              />
            )
          }
        />
      ))}
    </Section>
  );
}
