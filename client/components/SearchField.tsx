import type { ComponentProps, ReactElement } from 'react';

import { Field } from './Field';

export const SearchField = (props: Omit<ComponentProps<typeof Field>, 'icon'>): ReactElement => (
  <Field icon="search" autoCapitalize="none" enterKeyHint="search" isClearable {...props} />
);
