/** The contiguous United States as a grid of dots, in the Albers projection. */

interface GridPoint {
  x: number;
  y: number;
}

const LAND_ROWS = [
  "   ####                                             ",
  "   ########                                         ",
  "   ##############                                ## ",
  "  ##########################                     ## ",
  "  ##############################                ####",
  " ############################## ## #           #### ",
  " ####################################        #####  ",
  " #################################  ##      ######  ",
  " ################################# ###     #######  ",
  "################################## ####   ########  ",
  "################################## ####  ########   ",
  "################################## #############    ",
  "###############################################     ",
  "###############################################     ",
  " ##############################################     ",
  " ##############################################     ",
  " ##############################################     ",
  " ##############################################     ",
  "  #############################################     ",
  "   ###########################################      ",
  "    #########################################       ",
  "    ########################################        ",
  "       ####################################         ",
  "         ##################################         ",
  "            ## ###########################          ",
  "                 ##########################         ",
  "                 ##################  ## ###         ",
  "                  #  #############       ###        ",
  "                     ######              ###        ",
  "                      ####                ###       ",
  "                       ##                 ###       ",
  "                       ##                  ##       ",
];

export const GRID_SIZE = { width: 52, height: LAND_ROWS.length };

/** An SVG path with one very short segment per dot. A round line cap draws it as a circle. */
export const LAND_PATH = LAND_ROWS.flatMap((row, y) =>
  [...row].map((cell, x) => (cell === "#" ? `M${x} ${y}h0.01` : "")),
).join("");

/** The usual data center cities, by lower-case name. */
const CITY_POINTS = new Map<string, GridPoint>([
  ["ashburn", { x: 44, y: 14 }],
  ["atlanta", { x: 38, y: 21 }],
  ["austin", { x: 24, y: 26 }],
  ["boston", { x: 49, y: 8 }],
  ["charlotte", { x: 41, y: 19 }],
  ["chicago", { x: 34, y: 12 }],
  ["columbus", { x: 38, y: 13 }],
  ["dallas", { x: 25, y: 23 }],
  ["denver", { x: 17, y: 14 }],
  ["detroit", { x: 38, y: 10 }],
  ["houston", { x: 27, y: 27 }],
  ["kansas city", { x: 27, y: 15 }],
  ["las vegas", { x: 7, y: 17 }],
  ["los angeles", { x: 3, y: 19 }],
  ["miami", { x: 44, y: 30 }],
  ["minneapolis", { x: 28, y: 8 }],
  ["new york", { x: 47, y: 11 }],
  ["newark", { x: 46, y: 11 }],
  ["philadelphia", { x: 46, y: 12 }],
  ["phoenix", { x: 9, y: 21 }],
  ["portland", { x: 3, y: 4 }],
  ["salt lake city", { x: 11, y: 12 }],
  ["san francisco", { x: 0, y: 13 }],
  ["san jose", { x: 1, y: 14 }],
  ["seattle", { x: 4, y: 1 }],
  ["st. louis", { x: 32, y: 16 }],
  ["washington", { x: 44, y: 14 }],
]);

/** Undefined for any other city, which then has no marker. */
export function findCityPoint(city: string): GridPoint | undefined {
  return CITY_POINTS.get(city.trim().toLowerCase());
}
