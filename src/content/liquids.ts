/** Kinematic viscosity near 20 °C, in m²/s. Oils and honey vary by product. A liquid does not change the density. */
export const LIQUID_VISCOSITIES = { water: 1e-6, oliveOil: 9.2e-5, glycerol: 1.2e-3, honey: 7e-3 } as const;
