export const chimeColors = {
  sky: ['#05071C', '#0C1440', '#18296A', '#2C4E8C', '#3F7399'],
  star: '#E6EEFF',
  moon: '#F4F1DC',
  mist: '#7FA6F0',
  farHills: '#1A2F63',
  nearHills: '#0E1B42',
  pines: '#050A1F',
  firefly: '#E9FF8A',
  fireflyBody: '#3A2C26',
  fireflyHead: '#E8763C',
  sound: '#A9E4FF',
  bells: [
    ['#E6FAFF', '#5CC3F0'],
    ['#FFEAF4', '#F083B8'],
    ['#FFF6D9', '#F5B74A'],
  ],
  celebration: ['#E9FF8A', '#A9E4FF', '#F4F1DC'],
} as const;
