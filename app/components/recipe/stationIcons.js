export const STATION_ICONS = { refiner: 'flask-outline', crafting: 'hammer-wrench', cooking: 'pot-steam-outline' }
