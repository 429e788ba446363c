import { telephoneUrl, tones } from '@recycling/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconSquare } from '@/components/IconSquare';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { openLink } from '@/device/links';
import { useApiQuery } from '@/hooks/useApiQuery';
import { cityQuery } from '@/services/city';

export function CityContact(): ReactNode {
  const { t } = useTranslation();
  const { name, phone, email } = useApiQuery(cityQuery).data?.contact ?? {};
  if (!phone && !email) return null;
  return (
    <Section title={t('settings.contact')}>
      <RowGroup>
        {phone && (
          <Row
            title={phone}
            hint={name ?? undefined}
            leading={<IconSquare icon="call" tone={tones.good} />}
            onPress={() => openLink(telephoneUrl(phone))}
          />
        )}
        {email && (
          <Row
            title={email}
            hint={name ?? undefined}
            leading={<IconSquare icon="mail" tone={tones.info} />}
            onPress={() => openLink(`mailto:${email}`)}
          />
        )}
      </RowGroup>
    </Section>
  );
}
