import { View } from 'react-native';
import { Button } from '@components/ui/Button';
import { Card } from '@components/ui/Card';
import { Notice } from '@components/ui/Notice';
import { Text } from '@components/ui/Text';
import type { Signer } from '@documents/signersOf';
import { useAction } from '@hooks/useAction';
import { useLocale } from '@hooks/useLocale';
import { joinParts } from '@utils/joinParts';

interface Props {
  title: string;
  detail?: string;
  signers: Signer[];
  missing: string[];
  onShare(): Promise<void>;
}

export function PaperCard({ title, detail, signers, missing, onShare }: Props) {
  const { papers } = useLocale().words;
  const share = useAction(onShare);
  const signedBy = papers.signedBy(signers.map(({ name, role }) => name || role).join(', '));

  return (
    <Card>
      <View>
        <Text variant="strong" role="heading">
          {title}
        </Text>
        <Text variant="small" color="textSecondary">
          {joinParts([detail, signedBy], '. ')}
        </Text>
      </View>
      {missing.length > 0 ? (
        <Notice message={papers.missing(missing.join(', '))} />
      ) : (
        <Notice variant="neutral" icon="ticked" message={papers.complete} />
      )}
      <Button
        icon="share"
        label={papers.share}
        aria-label={`${title}: ${papers.share}`}
        loading={share.isRunning}
        onPress={share.run}
      />
    </Card>
  );
}
