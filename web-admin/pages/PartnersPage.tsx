import { tones } from '@recycling/contract';
import { adminCalls, type ManagedPartner } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinesField, TextField } from '../components/form/fields';
import { type EditorProps, RecordForm } from '../components/form/RecordForm';
import { Pill, RetiredPill } from '../components/Pill';
import { RecordsPage } from '../components/RecordsPage';
import { NameAndDetail } from '../components/Table';
import { useApiQuery } from '../hooks/useApi';

function PartnerEditor(props: EditorProps<ManagedPartner>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordForm
      {...props}
      schema={adminCalls.addPartner.body}
      blank={{ name: '', category: '', address: '', emails: [] }}
      add={adminCalls.addPartner}
      change={adminCalls.changePartner}
    >
      <TextField name="name" label={t('partners.name')} />
      <TextField name="category" label={t('partners.kind')} hint={t('partners.kindHint')} />
      <TextField name="address" label={t('partners.address')} hint={t('partners.addressHint')} />
      <LinesField
        name="emails"
        label={t('partners.emails')}
        hint={t('partners.emailsHint', { url: `${location.origin}/admin/` })}
      />
    </RecordForm>
  );
}

export function PartnersPage(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsPage<ManagedPartner>
      area="partners"
      query={useApiQuery(adminCalls.listPartners, {})}
      getName={({ name }) => name}
      getSearchTerms={({ category, address = '', emails }) => [category, address, ...emails]}
      columns={{
        [t('partners.partner')]: ({ name, category }) => <NameAndDetail name={name} detail={category} />,
        [t('partners.address')]: ({ address }) => address,
        [t('common.nav.desk')]: ({ emails }) => emails.join(', ') || t('partners.nobody'),
        [t('common.status')]: ({ retired }) =>
          retired ? <RetiredPill /> : <Pill tone={tones.good}>{t('partners.active')}</Pill>,
      }}
      Editor={PartnerEditor}
      removal={adminCalls.retirePartner}
      describeRestore={() => t('partners.restore')}
    />
  );
}
