import { tones } from '@recycling/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { IconSquare } from '@/components/IconSquare';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { useApiMutation } from '@/hooks/useApiMutation';
import { downloadMyData, openPrivacyPage } from '@/services/privacy';

export function YourData(): ReactElement {
  const { t } = useTranslation();
  const download = useApiMutation<void, void>(downloadMyData);
  return (
    <Section title={t('settings.data')}>
      <RowGroup>
        <Row
          title={t('settings.privacy')}
          hint={t('settings.privacyHint')}
          leading={<IconSquare icon="shield-checkmark" tone={tones.good} />}
          onPress={openPrivacyPage}
        />
        <Row
          title={t('settings.download')}
          hint={t(download.isPending ? 'settings.downloading' : 'settings.downloadHint')}
          leading={<IconSquare icon="download" tone={tones.info} />}
          onPress={() => download.run()}
        />
      </RowGroup>
      {download.failure && <Notice tone="danger" text={download.failure.text} />}
      <AppText variant="hint">{t('settings.dataLocation')}</AppText>
    </Section>
  );
}
