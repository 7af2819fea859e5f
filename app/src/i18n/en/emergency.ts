export const emergencyWords = {
  careActions: {
    help_called: 'Help called',
    doctor_phoned: 'Doctor phoned',
    iv_line: 'IV line',
    oxygen: 'Oxygen',
    left_side: 'Left side',
    catheter: 'Catheter',
    massage: 'Uterine massage',
    bimanual_compression: 'Bimanual compression',
    manual_removal: 'Manual removal',
    ventilation: 'Ventilation',
  },
};
