export interface Credit {
  name: string;
  citation: string;
  licence: string;
}

/** The sources of the catalogue's figures, for the About screen. */
export const CREDITS: readonly Credit[] = [
  {
    name: 'USDA National Nutrient Database for Standard Reference',
    citation: 'US Department of Agriculture, Agricultural Research Service. Release 28.',
    licence: 'Public domain.',
  },
  {
    name: 'USDA Food and Nutrient Database for Dietary Studies',
    citation: 'US Department of Agriculture, Agricultural Research Service. FNDDS 2021-2023.',
    licence: 'Public domain.',
  },
  {
    name: 'International tables of glycemic index, 2008',
    citation: 'Atkinson, Foster-Powell and Brand-Miller. Diabetes Care 2008;31:2281.',
    licence: 'Copyright of the journal. No open licence: commercial use must be cleared.',
  },
  {
    name: 'International tables of glycemic index, 2021',
    citation: 'Atkinson, Brand-Miller, Foster-Powell, Buyken and Goletzke. Am J Clin Nutr 2021;114:1625.',
    licence: 'No open licence: commercial use must be cleared.',
  },
  {
    name: 'US National Cancer Institute glycemic index values',
    citation:
      'Flood et al. J Am Diet Assoc 2006;106:393, with figures from the international table of Foster-Powell et al., 2002.',
    licence: 'US government work.',
  },
  {
    name: '2024 Adult Compendium of Physical Activities',
    citation: 'Herrmann et al. J Sport Health Sci 2024;13:6.',
    licence: 'Free to use with credit. Its MET values are unchanged here.',
  },
  {
    name: 'RxTerms',
    citation: 'US National Library of Medicine, 2026. The Library does not endorse this app.',
    licence: 'Free to use with credit.',
  },
];
