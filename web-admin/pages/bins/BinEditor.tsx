import { binFieldsSchema, binStatusSchema, givenIdSchema } from '@recycling/contract';
import { adminCalls, type ManagedBin } from '@recycling/contract/admin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { ChoicesField, NumberField, SelectField, TextField } from '../../components/form/fields';
import { type EditorProps, RecordForm } from '../../components/form/RecordForm';
import { categoryNames } from '../../locales/formats';

const formSchema = binFieldsSchema.extend({ id: givenIdSchema.or(z.literal('')) });

/** Why the app would not show the status that is chosen here. */
function findStatusOverride(bin: ManagedBin | undefined): 'keyless' | 'silent' | 'full' | undefined {
  if (!bin?.hasKey) return 'keyless';
  if (bin.isSilent) return 'silent';
  return bin.fullCategories.length === bin.categories.length ? 'full' : undefined;
}

export function BinEditor(props: EditorProps<ManagedBin>): ReactElement {
  const { t } = useTranslation();
  const override = findStatusOverride(props.record);
  return (
    <RecordForm
      {...props}
      schema={formSchema}
      blank={{ id: '', name: '', address: '', categories: [], status: 'online' }}
      // The status is sent only if chosen here, since the bin may have reported another since the form opened.
      toBody={({ id, status, ...fields }, seen) => ({
        ...fields,
        id: id || undefined,
        status: status === seen?.status ? undefined : status,
      })}
      add={adminCalls.addBin}
      change={adminCalls.changeBin}
    >
      <TextField name="name" label={t('bins.name')} />
      <TextField name="address" label={t('bins.address')} />
      <div className="pair">
        <NumberField name="lat" label={t('bins.lat')} hint={t('bins.latHint')} isDecimal />
        <NumberField name="lon" label={t('bins.lon')} hint={t('bins.lonHint')} isDecimal />
      </div>
      <ChoicesField name="categories" label={t('bins.takes')} names={categoryNames()} />
      <div className="pair">
        <SelectField
          name="status"
          label={t('common.status')}
          hint={override && t(`bins.override.${override}`)}
          names={Object.fromEntries(binStatusSchema.options.map((status) => [status, t(`bins.statuses.${status}`)]))}
        />
        {!props.record && <TextField name="id" label={t('bins.givenId')} hint={t('bins.givenIdHint')} />}
      </div>
    </RecordForm>
  );
}
