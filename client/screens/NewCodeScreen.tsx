import { categories, type Category, type DisposalCode, limits, tones } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { CancelCodeDialog } from '@/components/codes/CancelCodeDialog';
import { CategoryTile } from '@/components/codes/CategoryTile';
import { CodeRow } from '@/components/codes/CodeRow';
import { GuideResults } from '@/components/codes/GuideResults';
import { Field } from '@/components/Field';
import { IconButton } from '@/components/IconButton';
import { Loaded } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { Section } from '@/components/Section';
import { TileGrid } from '@/components/TileGrid';
import { useActiveCodes } from '@/hooks/useCodes';
import { useGuideSearch } from '@/hooks/useGuideSearch';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useWrite } from '@/hooks/useWrite';
import type { StackProps } from '@/navigation/routes';
import { cancelCode, issueCode } from '@/services/codeService';

export function NewCodeScreen({ navigation }: StackProps<'NewCode'>): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const codes = useActiveCodes().data ?? [];
  const issue = useWrite(issueCode);
  const cancel = useWrite(cancelCode);
  const [query, setQuery] = useState('');
  const [toCancel, setToCancel] = useState<DisposalCode>();
  const [isLeaving, setIsLeaving] = useState(false);
  const isSearching = query.trim() !== '';
  const guide = useGuideSearch(query.trim());

  // The fifth code must not flash the limit on its way to Code view.
  const isBusy = issue.isPending || isLeaving;
  const isAtLimit = codes.length >= limits.activeCodes && !isBusy;
  const isBlocked = isAtLimit || !isOnline;
  const busyCategory = isBusy ? issue.input : undefined;
  const { failure, input: lastChoice } = issue;

  function openCode(codeId: string): void {
    setIsLeaving(true);
    navigation.replace('CodeView', { codeId });
  }

  function choose(category: Category): void {
    if (!isLeaving) issue.run(category, ({ id }) => openCode(id));
  }

  function closeCancel(ended?: DisposalCode): void {
    setToCancel(undefined);
    issue.reset();
    if (ended?.status === 'used') openCode(ended.id);
  }

  return (
    <Screen title={t('codes.new')} onBack={navigation.goBack}>
      {!isOnline && <Notice tone="warning" icon="cloud-offline" text={t('codes.offline')} />}
      {isOnline && isAtLimit && <Notice tone="warning" text={t('errors.words.code_limit', { ...limits })} />}
      {!isBlocked && failure && lastChoice && (
        <Notice tone="danger" text={failure.text} onRetry={failure.isRefusal ? undefined : () => choose(lastChoice)} />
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

      {isSearching && (
        <Loaded read={guide}>
          {(entries) => (
            <GuideResults entries={entries} onChoose={isBlocked ? undefined : choose} busyCategory={busyCategory} />
          )}
        </Loaded>
      )}

      {!isSearching && isBlocked && codes.length > 0 && (
        <Section title={t('home.activeCodes')}>
          {codes.map((code) => (
            <CodeRow
              key={code.id}
              code={code}
              onOpen={(codeId) => navigation.replace('CodeView', { codeId })}
              action={
                isOnline && (
                  <IconButton
                    icon="trash-outline"
                    color={tones.danger.ink}
                    label={t('codes.cancelNamed', { category: t(`categories.${code.category}.name`) })}
                    onPress={() => setToCancel(code)}
                  />
                )
              }
            />
          ))}
        </Section>
      )}

      {!isSearching && !(isBlocked && codes.length > 0) && (
        <Section title={t('codes.choose')}>
          <TileGrid>
            {categories.map((category) => (
              <CategoryTile
                key={category}
                category={category}
                isBusy={busyCategory === category}
                disabled={isBlocked || isBusy}
                onPress={() => choose(category)}
              />
            ))}
          </TileGrid>
          <AppText variant="hint" centered>
            {t('codes.chooseHint', { ...limits })}
          </AppText>
        </Section>
      )}

      {toCancel && <CancelCodeDialog code={toCancel} cancel={cancel} onClose={closeCancel} />}
    </Screen>
  );
}
