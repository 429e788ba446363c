import { adminCalls, pictureTypes } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useEffectEvent } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { callApi } from '../../api/http';
import { FormField } from '../../components/form/FormField';
import { describeError } from '../../locales/errorMessages';

export function PictureField({ name, label }: { name: string; label: string }): ReactElement {
  const { t } = useTranslation();
  const { field } = useController({ name });
  const upload = useMutation({ mutationFn: (body: File) => callApi(adminCalls.uploadPicture, { body }) });
  // In an effect, so that the picture follows a slide that has moved, and is dropped with one that is removed.
  const setPicture = useEffectEvent((imageUrl: string) => field.onChange(imageUrl));
  useEffect(() => void (upload.data && setPicture(upload.data.imageUrl)), [upload.data]);
  const limits = t('episodes.pictureLimits', { megabytes: adminCalls.uploadPicture.uploadMb });

  return (
    <FormField
      label={label}
      hint={upload.isPending ? t('episodes.uploading') : field.value ? '' : limits}
      error={describeError(upload.error, 'episodes.picture')}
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
            // Cleared first, so that choosing the same file after a failure fires a change event.
            onClick={({ currentTarget }) => (currentTarget.value = '')}
            onChange={({ target: { files } }) => files?.[0] && upload.mutate(files[0])}
          />
        )
      }
    </FormField>
  );
}
