import { accountWords } from './account';
import { birthWords } from './birth';
import { clinicalWords } from './clinical';
import { clockWords } from './clock';
import { closingWords } from './closing';
import { commonWords } from './common';
import { correctionsWords } from './corrections';
import { deviceWords } from './device';
import { documentsWords } from './documents';
import { emergencyWords } from './emergency';
import { handoverWords } from './handover';
import { helpWords } from './help';
import { homeWords } from './home';
import { labourWords } from './labour';
import { leavingWords } from './leaving';
import { overviewWords } from './overview';
import { papersWords } from './papers';
import { peopleWords } from './people';
import { practiceWords } from './practice';
import { questionWords } from './questions';
import { quickEntryWords } from './quickEntry';
import { recordWords } from './record';
import { referralWords } from './referral';
import { reportWords } from './report';
import { warningWords } from './warnings';

export const english = {
  ...accountWords,
  ...birthWords,
  ...clinicalWords,
  ...closingWords,
  ...clockWords,
  ...commonWords,
  ...correctionsWords,
  ...deviceWords,
  ...documentsWords,
  ...emergencyWords,
  ...handoverWords,
  ...helpWords,
  ...homeWords,
  ...labourWords,
  ...leavingWords,
  ...overviewWords,
  ...peopleWords,
  ...papersWords,
  ...practiceWords,
  ...questionWords,
  ...quickEntryWords,
  ...recordWords,
  ...referralWords,
  ...reportWords,
  ...warningWords,
};
