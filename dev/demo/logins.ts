export const DEMO_LOGINS = { coordinator: 'koordinator@lahira.test', midwife: 'bidan@lahira.test' };
