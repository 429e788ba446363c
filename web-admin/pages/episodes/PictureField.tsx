import { adminCalls, pictureTypes } from '@recycling/contract/admin';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { ask } from '../../api/http';
import { Labelled } from '../../components/form/Labelled';

export function PictureField({ name, label }: { name: string; label: string }): ReactElement {
  const { field } = useController({ name });
  const upload = useMutation({
    mutationFn: (body: File) => ask(adminCalls.uploadPicture, { body }),
    onSuccess: ({ imageUrl }) => field.onChange(imageUrl),
  });
  const limits = `PNG, JPEG or WebP, up to ${adminCalls.uploadPicture.uploadMb} MB`;

  return (
    <Labelled
      label={label}
      hint={upload.isPending ? 'Uploading…' : field.value ? '' : limits}
      fault={upload.error?.message}
    >
      {(control) =>
        field.value ? (
          <div className="picture">
            <img src={field.value} alt={label} />
            <button type="button" onClick={() => field.onChange('')}>
              Remove picture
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
