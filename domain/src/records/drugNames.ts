/** How each drug is typed, in lower case. */
const ALIASES = {
  oxytocin: [
    'oxytocin',
    'oksitosin',
    'oxytosin',
    'oxitosin',
    'oxitocin',
    'oksitocin',
    'syntocinon',
  ],
};

type Drug = keyof typeof ALIASES;

/** The drug that a typed name such as "Inj. Oksitosin 10 IU" means, if it is a known one. */
export function drugNamed(typed: string): Drug | undefined {
  const words = typed.toLowerCase().split(/[^a-z]+/);
  const drugs = Object.keys(ALIASES) as Drug[];
  return drugs.find((drug) => ALIASES[drug].some((alias) => words.includes(alias)));
}
