import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useCountdown } from '@/hooks/useCountdown';
import { useWrite } from '@/hooks/useWrite';
import { useRequestCodeMutation } from '@/services/generated';
import { formatDuration } from '@/utils/cityTime';

interface Props {
  email: string;
  /** Milliseconds since the epoch. */
  firstResendAt: number;
}

export function ResendCodeButton({ email, firstResendAt }: Props): ReactNode {
  const { t } = useTranslation();
  const runWrite = useWrite();
  const [requestCode, { isLoading }] = useRequestCodeMutation();
  const [resendAt, setResendAt] = useState(firstResendAt);
  const secondsLeft = useCountdown(resendAt);

  async function resendCode(): Promise<void> {
    const result = await runWrite(() => requestCode({ codeRequest: { email } }).unwrap(), {
      successMessage: t('auth.code.resent'),
    });
    if (result.ok) setResendAt(Date.now() + result.data.resendAfterSeconds * 1000);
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
      isBusy={isLoading}
      onPress={resendCode}
    />
  );
}
