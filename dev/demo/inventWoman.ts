import type { Fields } from '@lahira/domain';

const VILLAGES = ['Contoh Hulu', 'Contoh Hilir', 'Contoh Jaya'];

/** "Contoh" means "example", and no real NIK or JKN number is all zeros and a serial number. */
export function inventWoman(firstName: string, serial: number): Fields {
  const numberOf = (digits: number) => String(serial).padStart(digits, '0');
  const para = serial % 3;
  return {
    patientName: `${firstName} Contoh`,
    mrn: `DEMO-${numberOf(3)}`,
    age: 21 + para * 4 + (serial % 4),
    gravida: para + 1,
    para,
    abortus: 0,
    nik: numberOf(16),
    payer: 'jkn',
    jknNumber: numberOf(13),
    address: `Jl. Contoh ${serial}, RT 01/02`,
    village: VILLAGES[(serial % 5) % VILLAGES.length],
    district: 'Contoh',
    regency: 'Demo',
    fatherName: 'Budi Contoh',
    fatherNik: `${numberOf(14)}99`,
    fatherOccupation: 'Petani',
  };
}
