import { type Category, type DisposalCode, limits, tones } from '@recycling/contract';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { BagGlyphs } from '@/components/codes/BagGlyphs';
import { CancelCodeDialog } from '@/components/codes/CancelCodeDialog';
import { Field } from '@/components/Field';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { Spinner } from '@/components/Spinner';
import { useUnendedCodes } from '@/hooks/useCodes';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useNewCodes } from '@/hooks/useNewCodes';
import { useApiMutation } from '@/hooks/useApiMutation';
import type { StackProps } from '@/navigation/routes';
import { cancelCode } from '@/services/codes';
import { useTrip } from '@/store/trip';

import { BagPicker } from './BagPicker';
import { ExistingCodes } from './ExistingCodes';
import { PartlyMade } from './PartlyMade';

// The search stays out of the web's first load.
const GuideResults = lazy(async () => ({ default: (await import('@/components/guide/GuideResults')).GuideResults }));

export function NewCodeScreen({ navigation }: StackProps<'NewCode'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codes = useUnendedCodes();
  const [lastBags] = useState(useTrip.getState().lastBags);
  const openCode = (codeId: string): void => navigation.replace('CodeView', { codeId });
  const newCodes = useNewCodes(({ id }) => openCode(id));
  const cancel = useApiMutation(cancelCode);
  const [bags, setBags] = useState<Category[]>();
  const [query, setQuery] = useState('');
  const [toCancel, setToCancel] = useState<DisposalCode>();
  const isSearching = query.trim() !== '';

  const { isBusy, failure, make } = newCodes;
  if (newCodes.wasInterrupted) return <PartlyMade newCodes={newCodes} onBack={navigation.goBack} />;

  const room = limits.activeCodes - codes.length;
  // The fifth code must not flash the limit on its way to Code view.
  const isAtLimit = room <= 0 && !isBusy;
  const isBlocked = isAtLimit || !isOnline;
  const showsExisting = isBlocked && codes.length > 0;
  const busyCategory = isBusy ? newCodes.bags[newCodes.made.length] : undefined;

  function choose(category: Category): void {
    if (!bags) return make([category]);
    setBags((chosen = []) => [...chosen, category].slice(0, room));
    setQuery('');
  }

  function closeCancel(ended?: DisposalCode): void {
    setToCancel(undefined);
    newCodes.reset();
    if (ended?.status === 'used') openCode(ended.id);
  }

  const footer = bags && !showsExisting && !isSearching && (
    <Button
      icon={bags.length > 0 ? 'qr-code' : undefined}
      label={bags.length > 0 ? t('trip.make', { count: bags.length }) : t('trip.chooseFirst')}
      disabled={bags.length === 0 || isBlocked}
      isBusy={isBusy}
      onPress={() => make(bags)}
    />
  );

  return (
    <Screen title={t('codes.new')} onBack={navigation.goBack} footer={footer}>
      {!isOnline && <Notice tone="warning" icon="cloud-offline" text={t('codes.offline')} />}
      {isOnline && isAtLimit && <Notice tone="warning" text={t('errors.codes.code_limit', { ...limits })} />}
      {!isBlocked && failure && (
        <Notice tone="danger" text={failure.text} onRetry={failure.isOutcomeUnknown ? newCodes.retry : undefined} />
      )}

      <Field
        label={t('guide.label')}
        icon="search"
        placeholder={t('guide.example')}
        value={query}
        onChangeText={setQuery}
        autoCapitalize="none"
        enterKeyHint="search"
        isClearable
      />

      {lastBags.length > 0 && !isSearching && !isBlocked && (
        <Row
          isCard
          title={t('trip.sameAsLast')}
          aria-label={[t('trip.sameAsLast'), ...lastBags.map((bag) => t(`categories.${bag}.name`))].join(', ')}
          leading={<IconSquare icon="repeat" tone={tones.good} size={36} />}
          trailing={<BagGlyphs bags={lastBags} />}
          onPress={() => make(lastBags)}
        />
      )}

      {isSearching && (
        <Suspense fallback={<Spinner />}>
          <GuideResults query={query.trim()} onChoose={isBlocked ? undefined : choose} busyCategory={busyCategory} />
        </Suspense>
      )}

      {!isSearching && showsExisting && (
        <ExistingCodes codes={codes} onOpen={openCode} onCancel={isOnline ? setToCancel : undefined} />
      )}

      {!isSearching && !showsExisting && (
        <BagPicker
          bags={bags}
          onChange={setBags}
          onChoose={choose}
          room={room}
          busyCategory={busyCategory}
          disabled={isBlocked || isBusy}
        />
      )}

      {toCancel && (
        <CancelCodeDialog
          code={codes.find(({ id }) => id === toCancel.id) ?? toCancel}
          cancel={cancel}
          onClose={closeCancel}
        />
      )}
    </Screen>
  );
}
