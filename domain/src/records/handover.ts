const HANDOVER_STEPS = [
  'offered',
  'withdrawn',
  'declined',
  'accepted',
  'taken_over',
  'escort_started',
  'escort_ended',
] as const;
