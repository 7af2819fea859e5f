import { babiesOf } from '@lahira/domain';
import { Header } from '@components/ui/Header';
import { Notice } from '@components/ui/Notice';
import { Screen } from '@components/ui/Screen';
import type { LabourProps } from '@components/WithLabour';
import { liveBirthsOf } from '@documents/birthLetter/birthLetterFacts';
import { birthLetterHtml, missingFromBirthLetter } from '@documents/birthLetter/birthLetterHtml';
import { claimHtml, missingFromClaim } from '@documents/claim/claimHtml';
import { signersOf } from '@documents/signersOf';
import { useDocumentData } from '@hooks/useDocumentData';
import { useShareDocument } from '@hooks/useShareDocument';
import { nameOfTwin } from '@text/describeBirth';
import { describeCase } from '@text/describeCase';
import { joinParts } from '@utils/joinParts';
import { IdentityCard } from '../identity/IdentityCard';
import { FhirCard } from './FhirCard';
import { PaperCard } from './PaperCard';

export function PapersScreen({ labour }: LabourProps) {
  const documentData = useDocumentData(labour);
  const shareDocument = useShareDocument(labour);
  const { words } = documentData.locale;
  const { papers } = words;
  const liveBirths = liveBirthsOf(labour);

  return (
    <Screen header={<Header title={papers.title} subtitle={describeCase(labour.case, words)} />}>
      <IdentityCard labour={labour} />
      {liveBirths.length === 0 && <Notice variant="neutral" message={papers.noLiveBirth} />}
      {liveBirths.map((birth) => {
        const twin = nameOfTwin(labour.case, birth.fetus, words);
        const title = joinParts([words.birthLetter.title, twin], ', ');
        return (
          <PaperCard
            key={birth.id}
            title={title}
            detail={birth.babyName}
            signers={signersOf([birth], documentData)}
            missing={missingFromBirthLetter(birth, documentData)}
            onShare={() =>
              shareDocument(title, (data, paper) => birthLetterHtml(birth, data, paper))
            }
          />
        );
      })}
      <PaperCard
        title={papers.claim}
        detail={papers.claimHint}
        signers={signersOf(babiesOf(labour), documentData)}
        missing={missingFromClaim(documentData)}
        onShare={() => shareDocument(papers.claim, claimHtml)}
      />
      <FhirCard labour={labour} />
    </Screen>
  );
}
