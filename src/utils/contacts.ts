const KAZAKH_LANDLINE = /^\+7(7[12]\d\d)(\d\d)(\d\d)(\d\d)$/;
const ZONE_7_NUMBER = /^\+7(\d{3})(\d{3})(\d\d)(\d\d)$/;

/** Groups the digits of a +7 number in E.164. Short and foreign numbers stay as they are. */
export function formatPhone(phone: string): string {
  const pattern = KAZAKH_LANDLINE.test(phone) ? KAZAKH_LANDLINE : ZONE_7_NUMBER;
  return phone.replace(pattern, '+7 $1 $2 $3 $4');
}

/** "https://www.example.kz/" becomes "example.kz". */
export function formatWebsite(url: string): string {
  return url.replace(/^https?:\/\/(www\.)?|\/$/gi, '');
}
