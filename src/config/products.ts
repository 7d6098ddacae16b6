/** The subscription products, in display order. Both stores use these identifiers. */
export const PRO_PRODUCT_IDS = ['truespan.pro.yearly', 'truespan.pro.monthly'];
