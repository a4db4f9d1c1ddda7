export const pondColors = {
  water: ['#04222B', '#0A4A54', '#0D5C62', '#083F4A', '#031C24'],
  sunlight: '#5FE0C8',
  ripple: '#CFFAF2',
  bank: '#031A1C',
  reeds: ['#1F6B4A', '#0A3528'],
  pad: ['#6CC47A', '#2A8A5C'],
  padVein: '#145C42',
  leaf: ['#FFE47A', '#F29B27'],
  leafVein: '#A85B12',
  /** One variety for each pond, in turn. */
  lotuses: [
    ['#F26CA7', '#FFA9CC', '#FFE6F0'],
    ['#C5D8F2', '#EAF2FF', '#FFFFFF'],
    ['#9A72F0', '#C7ACFF', '#F0E7FF'],
    ['#FF8A66', '#FFBD99', '#FFEBD6'],
  ],
  koi: ['#FFF6EA', '#C9DCD6'],
  koiPatch: '#FF6A35',
} as const;
