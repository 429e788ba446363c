import type { DisposalCode } from '@recycling/contract';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { ButtonPair } from '@/components/codes/ButtonPair';
import { CancelCodeDialog } from '@/components/codes/CancelCodeDialog';
import { useDoubleTapGuard } from '@/hooks/useDoubleTapGuard';
import { useApiMutation } from '@/hooks/useApiMutation';
import { cancelCode } from '@/services/codes';
import { setAside } from '@/services/trips';

/** Give it the code's id as its key: it appears under the finger that asked for the code, and ignores a double tap. */
export function ActiveCodeButtons({ code }: { code: DisposalCode }): ReactElement {
  const { t } = useTranslation();
  const isOpening = useDoubleTapGuard();
  const cancel = useApiMutation(cancelCode);
  const [isAsking, setIsAsking] = useState(false);
  return (
    <>
      <ButtonPair
        isUntouchable={isOpening}
        minor={<Button look="dangerLink" label={t('codes.cancel')} onPress={() => setIsAsking(true)} />}
        major={<Button look="secondary" icon="checkmark" label={t('codes.bagIsIn')} onPress={() => setAside(code)} />}
      />
      {isAsking && <CancelCodeDialog code={code} cancel={cancel} onClose={() => setIsAsking(false)} />}
    </>
  );
}
