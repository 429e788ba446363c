import { adminCalls, pictureTypes } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { Labelled } from '../../components/form/Labelled';
import { explain } from '../../locales/explain';

export function PictureField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name });
  const upload = useMutation({
    mutationFn: (body: File) => callApi(adminCalls.uploadPicture, { body }),
    onSuccess: ({ imageUrl }) => field.onChange(imageUrl),
  });
  const limits = t('episodes.pictureLimits', {
    types: 'PNG, JPEG, WEBP',
    megabytes: adminCalls.uploadPicture.uploadMb,
  });

  return (
    <Labelled
      label={label}
      hint={upload.isPending ? t('episodes.uploading') : field.value ? '' : limits}
      fault={explain(upload.error, 'episodes.picture')}
    >
      {(control) =>
        field.value ? (
          <div className="picture">
            <img src={field.value} alt={label} />
            <button type="button" onClick={() => field.onChange('')}>
              {t('episodes.removePicture')}
            </button>
          </div>
        ) : (
          <input
            type="file"
            accept={pictureTypes.join()}
            {...control}
            onChange={({ target: { files } }) => files?.[0] && upload.mutate(files[0])}
          />
        )
      }
    </Labelled>
  );
}
