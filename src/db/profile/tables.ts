interface LogoTable {
  id: string;
  width: number;
  height: number;
  png_base64: string;
}

interface BusinessProfileTable {
  id: 1;
  name: string;
  currency: string;
  contact_line: string | null;
  address_text: string | null;
  logo_id: string | null;
}

export interface ProfileTables {
  logo: LogoTable;
  business_profile: BusinessProfileTable;
}
