import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCodeRequest } from '@/hooks/auth/useCodeRequest';
import { useCountdown } from '@/hooks/useCountdown';
import { formatDuration } from '@/utils/cityTime';

interface Props {
  email: string;
  /** Milliseconds since the epoch. */
  firstResendAt: number;
}

export function ResendCodeButton({ email, firstResendAt }: Props): ReactNode {
  const { t } = useTranslation();
  const { requestCode, isRequesting } = useCodeRequest();
  const [resendAt, setResendAt] = useState(firstResendAt);
  const secondsLeft = useCountdown(resendAt);

  async function resendCode(): Promise<void> {
    const nextResendAt = await requestCode(email, { successMessage: t('auth.code.resent') });
    if (nextResendAt) setResendAt(nextResendAt);
  }

  if (secondsLeft > 0) {
    return (
      <Text color="textSecondary" align="center" tabular>
        {t('auth.code.resendIn', { time: formatDuration(secondsLeft) })}
      </Text>
    );
  }
  return (
    <Button
      label={t('auth.code.resend')}
      variant="secondary"
      compact
      isBusy={isRequesting}
      onPress={resendCode}
    />
  );
}
