import { type Bin, type Category, tones } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type BinProblem, useBinProblem } from '@/hooks/useBinProblem';
import { useBins, useBinSearch } from '@/hooks/useBins';
import { usePosition } from '@/hooks/usePosition';
import { formatDistance } from '@/locales/formats';
import { metresBetween } from '@/rules/nearestBin';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { ConfirmDialog } from '../ConfirmDialog';
import { IconSquare } from '../IconSquare';
import { Notice } from '../Notice';
import { Row } from '../Row';
import { SearchField } from '../SearchField';

const maxChoices = 3;

function BinRow({ bin, metres, onPress }: { bin: Bin; metres?: number; onPress: (bin: Bin) => void }): ReactElement {
  return (
    <Row
      isCard
      title={bin.name}
      hint={[bin.address, metres !== undefined && formatDistance(metres)].filter(Boolean).join(' · ')}
      leading={<IconSquare icon="location" tone={tones.neutral} size={36} />}
      onPress={() => onPress(bin)}
    />
  );
}

/** A dead bin records no scan, and bins stand close together, so only the resident knows which it was. */
function BinChoices({ onChoose }: { onChoose: (bin: Bin) => void }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const { position } = usePosition();
  const { found } = useBinSearch(useBins(true).data ?? [], undefined, query.trim(), position);
  return (
    <>
      <SearchField label={t('map.search')} placeholder={t('map.searchExample')} value={query} onChangeText={setQuery} />
      {found.slice(0, maxChoices).map((bin) => (
        <BinRow
          key={bin.id}
          bin={bin}
          metres={position ? metresBetween(position, bin) : undefined}
          onPress={onChoose}
        />
      ))}
      {found.length === 0 && <AppText variant="hint">{t('map.noMatch')}</AppText>}
    </>
  );
}

function Outcome({ problem: { isSent, next, showDirections } }: { problem: BinProblem }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <Notice tone={isSent ? 'good' : 'info'} text={t(isSent ? 'binProblem.sent' : 'binProblem.saved')} />
      <AppText variant="label">{t(next ? 'binProblem.next' : 'binProblem.noNext')}</AppText>
      {next && <BinRow {...next} onPress={showDirections} />}
    </>
  );
}

/** Reports `bin` in one tap, or asks which bin it was. The next bin is one that takes `category`. */
export function BinProblemButton({ bin, category }: { bin?: Bin; category?: Category }): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const problem = useBinProblem(category);

  function open(): void {
    if (bin) problem.report(bin);
    setOpen(true);
  }
  function close(): void {
    problem.close();
    setOpen(false);
  }
  const reported = bin ?? problem.bin;

  return (
    <>
      <Button look="link" icon="flag-outline" label={t('binProblem.button')} onPress={open} />
      {isOpen && (
        <ConfirmDialog
          title={reported ? t('binProblem.title', { name: reported.name }) : t('binProblem.which')}
          message={t(reported ? 'binProblem.noPoints' : 'binProblem.whichHint')}
          dismissLabel={t('map.close')}
          onDismiss={close}
        >
          {reported ? problem.bin && <Outcome problem={problem} /> : <BinChoices onChoose={problem.report} />}
        </ConfirmDialog>
      )}
    </>
  );
}
