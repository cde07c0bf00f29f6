import type { OsmTags } from '../../src/region-import/osm/osm.types.ts';

/** Comma-separated names for each OSM tag. */
const NAMES_BY_TAG = {
  'amenity=pub': `The Lark and Lantern, The Jolly Sailor, The Ferryman, The Three Herons, The Old Bell,
    The Ship Aground, The Railway Arms, The Hope and Anchor, The Wheatsheaf, The Pilot Boat`,
  'amenity=cafe': `Café Marée, Early Bird Coffee, The Copper Kettle, Driftwood Café, Bean There,
    Juniper Tea Rooms, The Reading Room, Harbour Roasters, Crumbs, Little Fika`,
  'amenity=restaurant': `Trattoria Lucia, Saffron House, Golden Lotus, The Oyster Shed, Casa Peña, Sakura Kitchen,
    Olive and Thyme, The Smokehouse, Anatolia Grill, Chez Amélie, Little Hanoi, The Net Loft`,
  'amenity=fast_food': `Neptune Fish Bar, Slice of Naples, Falafel Corner, Night Owl Kebabs, Wok This Way`,
  'amenity=bar': `The Blue Hour, Low Tide, Cellar Nine, The Gin Palace`,
  'amenity=nightclub': `The Warehouse, Club Neon`,
  'amenity=pharmacy': `Wend Pharmacy, Patel's Chemist, Late Night Pharmacy`,
  'amenity=doctors': `Lighthouse Surgery, Wendside Health Centre`,
  'amenity=dentist': `Bright Smile Dental`,
  'amenity=police': `Larkhaven Police`,
  'amenity=post_office': `Larkhaven Post Office`,
  'amenity=bank': `Mariners Bank, Wend Valley Building Society`,
  'amenity=fuel': `Crossways Garage, Coast Fuels`,
  'amenity=cinema': `The Regal Cinema`,
  'amenity=theatre': `Theatre Royal, The Little Playhouse`,
  'amenity=community_centre': `Unity Hall, The Drill Hall, Sea Scouts Hut`,
  'amenity=place_of_worship': `All Saints Church, Seafarers Chapel, Central Mosque, Friends Meeting House`,
  'amenity=kindergarten': `Little Larks Nursery, Sandcastles Preschool`,
  'leisure=fitness_centre': `Ironworks Gym, Flow Yoga Studio, The Boxing Club`,
  'leisure=sports_centre': `Wend Leisure Centre, The Climbing Barn`,
  'tourism=hotel': `The Grand Hotel, Harbour Lights Hotel, The Coach House, Gull's Nest Guesthouse, Premier Quay Hotel`,
  'tourism=museum': `Maritime Museum, The Toy Museum`,
  'tourism=gallery': `North Light Gallery`,
  'shop=supermarket': `Fairway Foods, Greenbasket, Harvest Market, Pricewise`,
  'shop=convenience': `Corner Stores, Eight Till Late, Singh's Mini Market, Polski Sklep, The Village Shop`,
  'shop=bakery': `Hobb's Bakery, The Daily Loaf, Müller's Backstube`,
  'shop=books': `Chapter and Verse, Second Story Books`,
  'shop=clothes': `Thread and Button, Oilskins, Vintage Vera`,
  'shop=hairdresser': `A Cut Above, Figaro Barbers`,
  'shop=bicycle': `Spokes`,
  'shop=florist': `Sea Holly Flowers`,
  'shop=hardware': `Bolt and Barrow`,
};

export function listVenueTags(): OsmTags[] {
  return Object.entries(NAMES_BY_TAG).flatMap(([tag, names]) => {
    const [key, value] = tag.split('=');
    return names.split(/,\s+/).map(name => ({ [key!]: value, name }));
  });
}
