import content from '@/assets/content/helplines.json';

export interface Helpline {
  name: string;
  /** As dialed inside the country. Leading zeros matter. */
  number: string;
  serves: string;
  note?: string;
}

export interface CountryHelplines {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  emergency: Helpline[];
  abuse: Helpline[];
  abuseNote?: string;
  crisis: Helpline[];
}

export const HELPLINE_COUNTRIES: CountryHelplines[] = content.countries;

export function findCountryHelplines(countryCode: string | null): CountryHelplines | undefined {
  return HELPLINE_COUNTRIES.find(({ code }) => code === countryCode);
}

export function getCallUrl(helpline: Helpline): string {
  return `tel:${helpline.number.replace(/\D/g, '')}`;
}
