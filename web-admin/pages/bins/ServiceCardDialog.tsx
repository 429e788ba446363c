import { adminCalls, serviceCodeDays, type ServiceCodes } from '@recycling/contract/admin';
import { renderServiceCard } from '@recycling/contract/serviceCard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { FormDialog } from '../../components/form/FormDialog';
import { PrintButton } from '../../components/PrintButton';
import { useCityTime } from '../../hooks/useStaff';

function ServiceCard({ codes: { tokens, expiresAt } }: { codes: ServiceCodes }): ReactElement {
  const { t } = useTranslation();
  const cityTime = useCityTime();
  const card = renderServiceCard(tokens, {
    title: `${t('common.brand')}: ${t('bins.serviceCard.title')}`,
    steps: t('bins.serviceCard.steps'),
    validUntil: t('bins.serviceCard.validUntil', { time: cityTime(expiresAt) }),
    names: t('common.categories', { returnObjects: true }),
  });
  return (
    <>
      <div className="heading screen-only">
        <p role="status">{t('bins.serviceCard.shownOnce')}</p>
        <PrintButton disabled={false} />
      </div>
      <div dangerouslySetInnerHTML={{ __html: card }} />
    </>
  );
}

export function ServiceCardDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const [codes, setCodes] = useState<ServiceCodes>();
  const run = async (_values: object, idempotencyKey: string): Promise<void> =>
    setCodes(await callApi(adminCalls.makeServiceCodes, { idempotencyKey }));
  return (
    <FormDialog
      title={t('bins.serviceCard.title')}
      action={codes ? undefined : { label: t('bins.serviceCard.make'), run, staysOpen: true }}
      isWide={Boolean(codes)}
      onClose={onClose}
    >
      {codes ? <ServiceCard codes={codes} /> : <p>{t('bins.serviceCard.effect', { days: serviceCodeDays })}</p>}
    </FormDialog>
  );
}
