/** How each route is typed within a dose. The drip comes first, since "IV drip" is a drip. */
const TYPED_ROUTES = {
  drip: /\b(iv )?(drip|infus|infusion)\b/i,
  iv: /\b(i\.?v|intravena)\b\.?/i,
  im: /\b(i\.?m|intramuskular|intramuskuler)\b\.?/i,
  sc: /\b(s\.?c|subkutan)\b\.?/i,
  oral: /\b(p\.?o|(per ?)?oral)\b\.?/i,
  sublingual: /\b(s\.?l|sublingual)\b\.?/i,
  rectal: /\b(per ?)?re[ck]tal\b/i,
  nasal: /\bnasal\b/i,
};

/** A dose with a rate is a drip, whatever route it names. */
const TYPED_RATE = /(tpm|tetes|drops|guyur)\b/i;

export type DrugRoute = keyof typeof TYPED_ROUTES;

export const DRUG_ROUTES = Object.keys(TYPED_ROUTES) as DrugRoute[];

/** A dose and its route are stored as one text, such as "4 g IV". */
export function routeIn(dose: string): DrugRoute | undefined {
  return DRUG_ROUTES.find((route) => TYPED_ROUTES[route].test(dose));
}

/** The dose with this route, in place of any that it names. */
export function withRoute(dose: string, routeName: string): string {
  const named = routeIn(dose);
  return named ? dose.replace(TYPED_ROUTES[named], routeName) : `${dose} ${routeName}`.trim();
}

export function isDripDose(dose: string): boolean {
  return routeIn(dose) === 'drip' || TYPED_RATE.test(dose);
}
