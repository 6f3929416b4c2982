import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { KeyboardIcon, TickCircleIcon } from '../../components/icons';
import { TextField } from '../../components/TextField';
import { useOfflineReason } from '../../data/connectivity/ConnectivityProvider';
import { Screen, ScrollContent } from '../Screen';
import { Viewfinder } from './Viewfinder';

/** A code counts as scanned again only after it has been out of view this long. */
const RESCAN_DELAY_MS = 3000;

interface ScannerScreenProps {
  title: string;
  subtitle?: string;
  submitLabel: string;
  isPending: boolean;
  /** Why the last code was refused. */
  error?: string;
  /** Called once per scan, or with the typed code. */
  onCode: (code: string) => void;
  /** Sheets that the screen opens. */
  children?: ReactNode;
}

/** Reads a code from the camera or the keyboard. */
export function ScannerScreen({
  title,
  subtitle,
  submitLabel,
  isPending,
  error,
  onCode,
  children,
}: ScannerScreenProps): ReactNode {
  const { t } = useTranslation();
  const offlineReason = useOfflineReason();
  const [typedCode, setTypedCode] = useState('');
  const [isBlankSubmitted, setIsBlankSubmitted] = useState(false);
  const lastScanRef = useRef({ code: '', seenAt: 0 });
  const isBlank = typedCode.trim() === '';
  const canSubmit = !isPending && offlineReason === undefined;

  function handleScan(code: string): void {
    const isRepeat = code === lastScanRef.current.code && Date.now() - lastScanRef.current.seenAt < RESCAN_DELAY_MS;
    if (isRepeat || canSubmit) lastScanRef.current = { code, seenAt: Date.now() };
    if (!isRepeat && canSubmit) onCode(code);
  }

  function handleSubmit(): void {
    setIsBlankSubmitted(isBlank);
    if (!isBlank && canSubmit) onCode(typedCode);
  }

  return (
    <Screen
      title={title}
      subtitle={subtitle}
      footer={
        <Button
          label={submitLabel}
          icon={TickCircleIcon}
          isLoading={isPending}
          disabledReason={offlineReason}
          onPress={handleSubmit}
        />
      }
    >
      <ScrollContent>
        <Viewfinder onScan={handleScan} />
        <Card>
          <TextField
            label={t('scanner.codeLabel')}
            icon={KeyboardIcon}
            error={isBlank && isBlankSubmitted ? t('validation.required') : error}
            autoCapitalize="characters"
            autoCorrect={false}
            returnKeyType="done"
            value={typedCode}
            onChangeText={setTypedCode}
            onSubmitEditing={handleSubmit}
          />
        </Card>
      </ScrollContent>
      {children}
    </Screen>
  );
}
