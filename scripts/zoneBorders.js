const [EASTERN, CENTRAL, MOUNTAIN, PACIFIC] = ['New_York', 'Chicago', 'Denver', 'Los_Angeles'].map(
  (city) => `America/${city}`,
);

const names = (list) => list.split(/,\s+/);

/**
 * The states with a second time zone. A lookup by coordinates errs by many miles at a border, and borders mostly follow
 * county lines, so the counties in the second `zone` are listed. The lookup decides only inside `split` counties,
 * and not for the `towns` that are in the second zone or the `mainTowns` that are not.
 * A town that keeps its neighbour's time by custom has that time, since its appointments are made in it.
 */
export const ZONE_BORDERS = {
  AK: { zone: 'America/Adak', towns: ['Adak', 'Atka'] },
  AL: { zone: EASTERN, towns: names('Lanett, Phenix City, Smiths Station, Valley') },
  AZ: {
    zone: MOUNTAIN,
    split: ['Apache', 'Coconino', 'Navajo'],
    // The Navajo Nation changes its clocks. The Hopi villages inside it, and the towns at its edge, do not.
    towns: ['Indian Wells'],
    mainTowns: names(`Hotevilla, Keams Canyon, Kykotsmovi Village, Polacca, Second Mesa,
      Chambers, Fredonia, Marble Canyon, Petrified Forest Natl Pk, Sanders`),
  },
  FL: {
    zone: CENTRAL,
    counties: names('Bay, Calhoun, Escambia, Holmes, Jackson, Okaloosa, Santa Rosa, Walton, Washington'),
    towns: ['Wewahitchka'],
  },
  ID: {
    zone: PACIFIC,
    counties: names('Benewah, Bonner, Boundary, Clearwater, Kootenai, Latah, Lewis, Nez Perce, Shoshone'),
    split: ['Idaho'],
    towns: ['Lucile', 'White Bird'],
    mainTowns: ['Warren'],
  },
  IN: {
    zone: CENTRAL,
    counties: names(
      'Gibson, Jasper, Lake, LaPorte, Newton, Perry, Porter, Posey, Spencer, Starke, Vanderburgh, Warrick',
    ),
  },
  KS: { zone: MOUNTAIN, counties: names('Greeley, Hamilton, Sherman, Wallace') },
  KY: {
    zone: CENTRAL,
    counties: names(`Adair, Allen, Ballard, Barren, Breckinridge, Butler, Caldwell, Calloway, Carlisle, Christian,
      Clinton, Crittenden, Cumberland, Daviess, Edmonson, Fulton, Graves, Grayson, Green, Hancock, Hart, Henderson,
      Hickman, Hopkins, Livingston, Logan, Lyon, Marshall, McCracken, McLean, Metcalfe, Monroe, Muhlenberg, Ohio,
      Russell, Simpson, Todd, Trigg, Union, Warren, Webster`),
  },
  MI: { zone: CENTRAL, counties: names('Dickinson, Gogebic, Iron, Menominee') },
  ND: {
    zone: MOUNTAIN,
    counties: names('Adams, Billings, Bowman, Dunn, Golden Valley, Grant, Hettinger, Slope, Stark'),
    towns: ['Grassy Butte'],
  },
  NE: {
    zone: MOUNTAIN,
    counties: names(`Arthur, Banner, Box Butte, Chase, Cheyenne, Dawes, Deuel, Dundy, Garden, Grant, Hooker, Keith,
      Kimball, Morrill, Perkins, Scotts Bluff, Sheridan, Sioux`),
    split: ['Cherry'],
    towns: ['Kilgore', 'Nenzel'],
  },
  NV: { zone: MOUNTAIN, towns: ['Jackpot', 'West Wendover'] },
  OK: { zone: MOUNTAIN, towns: ['Kenton'] },
  OR: { zone: MOUNTAIN, counties: ['Malheur'] },
  SD: {
    zone: MOUNTAIN,
    counties: names(`Bennett, Butte, Corson, Custer, Dewey, Fall River, Haakon, Harding, Jackson, Lawrence, Meade,
      Oglala Lakota County, Pennington, Perkins, Ziebach`),
    split: ['Stanley'],
  },
  TN: {
    zone: EASTERN,
    counties: names(`Anderson, Blount, Bradley, Campbell, Carter, Claiborne, Cocke, Grainger, Greene, Hamblen, Hamilton,
      Hancock, Hawkins, Jefferson, Johnson, Knox, Loudon, McMinn, Meigs, Monroe, Morgan, Polk, Rhea, Roane, Scott,
      Sevier, Sullivan, Unicoi, Union, Washington`),
  },
  TX: { zone: MOUNTAIN, counties: ['El Paso', 'Hudspeth'] },
};
