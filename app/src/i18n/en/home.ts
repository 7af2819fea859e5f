export const homeWords = {
  home: {
    greeting: (name: string) => `Hello, ${name}`,
    women: (count: number): string => (count === 1 ? '1 woman' : `${count} women`),
    warnings: (count: number): string => (count === 1 ? '1 warning' : `${count} warnings`),
    overdue: (count: number) => `${count} overdue`,
    admitted: (age: string) => `Admitted ${age}`,
    gaveBirth: (age: string) => `Gave birth ${age}`,
  },
  welcome: {
    title: (babies: number): string =>
      babies === 1 ? 'Welcome, little one' : 'Welcome, little ones',
    message: 'Congratulations to the family.',
  },
  settingsSections: {
    facility: 'Facility',
    phone: 'On this phone',
    app: 'App and account',
  },
  auditSections: {
    unchanged: 'Saved again, with no change',
    lines: (count: number): string => (count === 1 ? '1 entry' : `${count} entries`),
    changed: (count: number) => `${count} changed`,
  },
};
