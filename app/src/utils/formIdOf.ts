interface Route {
  name: string;
  params?: { caseId?: string; fetus?: number };
}

/** The id under which a screen's half-filled form is kept. */
export function formIdOf({ name, params }: Route): string {
  return [name, params?.caseId, params?.fetus].join('/');
}
