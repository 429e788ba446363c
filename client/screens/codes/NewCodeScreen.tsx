import { categories, type Category, type DisposalCode, limits, tones } from '@recycling/contract';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Chips } from '@/components/Chips';
import { CategoryTile } from '@/components/codes/CategoryTile';
import { CodeRow } from '@/components/codes/CodeRow';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { Spinner } from '@/components/Spinner';
import { TapGuard } from '@/components/TapGuard';
import { TileGrid } from '@/components/TileGrid';
import { space } from '@/constants/theme';
import { useCodeRequest } from '@/hooks/useCodeRequest';
import { useCodes } from '@/hooks/useCodes';
import { useIsOnline } from '@/hooks/useIsOnline';
import type { StackProps } from '@/navigation/routes';

import { CancelCodeDialog } from './CancelCodeDialog';
import { ActiveLimitNotice, RequestNotice } from './RequestNotice';

// The search stays out of the web's first load.
const GuideResults = lazy(async () => ({ default: (await import('@/components/guide/GuideResults')).GuideResults }));

export function NewCodeScreen({ navigation }: StackProps<'NewCode'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { codes } = useCodes();
  const openCode = (codeId: string, chosenIds?: string[]): void =>
    navigation.replace('CodeView', { codeId, chosenIds });
  const { make, busyWith, failure, retry, reset, room } = useCodeRequest(openCode);
  // Undefined in single-bag mode, where tapping a tile issues its code at once.
  const [bags, setBags] = useState<Category[]>();
  const [query, setQuery] = useState('');
  const [cancellingId, setCancellingId] = useState<string>();

  const active = codes.filter(({ status }) => status === 'active');
  const cancelling = codes.find(({ id }) => id === cancellingId);
  const isBusy = busyWith !== undefined;
  // Issuing the last allowed code must not flash the limit notice before the code screen opens.
  const isAtLimit = room <= 0 && !isBusy;
  const isBlocked = isAtLimit || !isOnline;
  const isFull = bags !== undefined && bags.length >= room;
  const view = query.trim() ? 'guide' : isBlocked && active.length > 0 ? 'existing' : 'tiles';
  const busyCategory = bags ? undefined : busyWith?.[0];

  function choose(category: Category): void {
    if (!bags) return make([category]);
    setBags((chosen = []) => [...chosen, category].slice(0, room));
    setQuery('');
  }

  function closeCancel(after?: DisposalCode): void {
    setCancellingId(undefined);
    reset();
    if (after && after.status !== 'cancelled') openCode(after.id);
  }

  const footer = bags && view === 'tiles' && (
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
      {isOnline && isAtLimit && <ActiveLimitNotice />}
      {!isBlocked && failure && <RequestNotice failure={failure} onRetry={retry} />}

      <SearchField label={t('guide.label')} placeholder={t('guide.example')} value={query} onChangeText={setQuery} />

      {view === 'guide' && (
        <Suspense fallback={<Spinner />}>
          <GuideResults query={query.trim()} onChoose={isBlocked ? undefined : choose} busyCategory={busyCategory} />
        </Suspense>
      )}

      {view === 'existing' && (
        <TapGuard>
          <Section title={t('home.activeCodes')}>
            {active.map((code) => (
              <CodeRow
                key={code.id}
                code={code}
                onOpen={openCode}
                action={
                  isOnline && (
                    <IconButton
                      icon="trash-outline"
                      color={tones.danger.ink}
                      label={t('codes.cancelNamed', { category: t(`categories.${code.category}.name`) })}
                      onPress={() => setCancellingId(code.id)}
                    />
                  )
                }
              />
            ))}
          </Section>
        </TapGuard>
      )}

      {view === 'tiles' && (
        <Section title={t(bags ? 'trip.choose' : 'codes.choose')}>
          <TapGuard style={styles.tiles}>
            <Chips
              label={t('trip.howMany')}
              options={[
                { value: false, label: t('trip.oneBag') },
                { value: true, label: t('trip.severalBags') },
              ]}
              value={bags !== undefined}
              onChange={(isSeveral) => setBags(isSeveral ? (bags ?? []) : undefined)}
            />
            <TileGrid>
              {categories.map((category) => (
                <CategoryTile
                  key={category}
                  category={category}
                  count={bags?.filter((bag) => bag === category).length}
                  isBusy={busyCategory === category}
                  disabled={isBlocked || isBusy || isFull}
                  onPress={() => choose(category)}
                  onRemove={() =>
                    setBags(bags?.filter((_bag, index) => isBusy || index !== bags.lastIndexOf(category)))
                  }
                />
              ))}
            </TileGrid>
          </TapGuard>
          {isFull && !isBusy && <Notice tone="neutral" text={t('trip.full', { ...limits })} />}
          <AppText variant="hint" centered>
            {`${t('codes.chooseHint')} ${t('codes.makeAtHome', { ...limits })}`}
          </AppText>
        </Section>
      )}

      {cancelling && <CancelCodeDialog code={cancelling} onClose={closeCancel} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ tiles: { gap: space.gap } });
