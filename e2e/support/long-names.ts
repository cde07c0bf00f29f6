import { MAX_NAME_LENGTH } from '../../src/core/domain';

/** Ten names of the maximum length, in Latin, Arabic and Chinese script. */
export const LONG_NAMES = [
  'Maximiliana Featherstonehaugh-Wellington',
  'عبد الرحمن بن محمد بن عبد العزيز الهاشمي',
  '欧阳晓明司马相如诸葛孔明上官婉儿',
  'María de los Ángeles Fernández Rodríguez',
  'Wolfeschlegelsteinhausenbergerdorffwelch',
  'فاطمة الزهراء بنت عبد الله بن أحمد العلي',
  '王小芳李大伟张美丽陈志强',
  'Oluwadamilola Adebayo-Williams (Mum) Lag',
  'Alexandra Konstantinopoulou-Papadimitriu',
  'Christopher Montgomery-Fitzgerald Junior',
].map(name => name.padEnd(MAX_NAME_LENGTH, name));
