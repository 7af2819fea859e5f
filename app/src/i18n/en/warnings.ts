import { limits } from './limits';

export const warningWords = {
  limits,
  warnings: {
    title: 'Warnings',
    empty: 'No warnings for this labour.',
    urgent: 'Urgent',
    open: 'Open',
    acknowledged: 'Acknowledged',
    resolved: 'Resolved',
    unresolvedAtClosing: 'Unresolved at closing',
    first: 'First',
    worst: 'Worst',
    latest: 'Latest',
    limit: 'Limit',
    nextCheck: 'Next check',
    alreadyRecorded: (actions: string) => `Already recorded: ${actions}`,
    countOpen: (count: number) => `${count} open`,
    history: (count: number) => `Past warnings (${count})`,
    acknowledge: 'Acknowledge',
    acknowledgeAll: (count: number) => `Acknowledge all ${count}`,
    actions: 'What you did',
    note: 'Anything else',
    response: 'Response',
    acknowledgedBy: (name: string, time: string) => `Acknowledged by ${name} at ${time}`,
    refer: 'Refer',
  },
};
