// Brand | name | size in ml | price in cents. The prices are made up.
const SHELVES = {
  beer: `Corona|Extra|355|249; Guinness|Draught Stout|440|329; Heineken|Lager|330|229; Stella Artois|Lager|330|239
    Modelo|Especial|355|249; Budweiser|Lager|355|179; Coors|Light|355|169; Miller|Lite|355|169
    Sierra Nevada|Pale Ale|355|279; Lagunitas|IPA|355|289; Blue Moon|Belgian White|355|259; Peroni|Nastro Azzurro|330|269
    Asahi|Super Dry|500|379; Pilsner Urquell|Lager|500|349; Samuel Adams|Boston Lager|355|259; Duvel|Golden Ale|330|549
    Paulaner|Hefe-Weißbier|500|399; Pacífico|Clara|355|249`,
  wine: `Moët & Chandon|Brut Impérial|750|5899; Veuve Clicquot|Yellow Label|750|6499; La Marca|Prosecco|750|1699
    Freixenet|Cordon Negro Cava|750|1299; Kim Crawford|Sauvignon Blanc|750|1799; Oyster Bay|Sauvignon Blanc|750|1399
    Kendall-Jackson|Chardonnay|750|1599; Santa Margherita|Pinot Grigio|750|2399; Whispering Angel|Rosé|750|2299
    Josh Cellars|Cabernet Sauvignon|750|1599; Meiomi|Pinot Noir|750|1999; Catena|Malbec|750|2099
    Campo Viejo|Rioja Reserva|750|1599; Ruffino|Chianti|750|1199; Yellow Tail|Shiraz|750|799; Yellow Tail|Shiraz|1500|1399
    Barefoot|Moscato|750|749; Louis Jadot|Beaujolais-Villages|750|1599; Dr. Loosen|Riesling|750|1399; Taylor Fladgate|Tawny Port|750|1899`,
  spirits: `Absolut|Vodka|750|1999; Smirnoff|No. 21 Vodka|750|1399; Smirnoff|No. 21 Vodka|1750|2299; Tito’s|Handmade Vodka|750|2199
    Grey Goose|Vodka|750|3299; Ketel One|Vodka|1000|2999; Hendrick’s|Gin|750|3699; Tanqueray|London Dry Gin|750|2399
    Bombay Sapphire|Gin|750|2499; Beefeater|London Dry Gin|750|1899; Bacardí|Superior Rum|1000|1899; Captain Morgan|Spiced Rum|750|1699
    Malibu|Coconut Rum|750|1599; Mount Gay|Eclipse Rum|750|2199; Jameson|Irish Whiskey|750|2849; Jameson|Irish Whiskey|1750|5499
    Jack Daniel’s|Old No. 7|750|2599; Jack Daniel’s|Old No. 7|375|1449; Jim Beam|Bourbon|750|1799; Maker’s Mark|Bourbon|750|2999
    Bulleit|Rye|750|3099; Johnnie Walker|Black Label|750|3799; Johnnie Walker|Red Label|750|2399; Glenfiddich|12 Year Single Malt|750|5299
    Laphroaig|10 Year Single Malt|750|5999; Crown Royal|Canadian Whisky|750|2799; Patrón|Silver Tequila|750|4799; José Cuervo|Especial Gold|750|1999
    Don Julio|Reposado|750|5699; Hennessy|V.S Cognac|750|4499; Baileys|Irish Cream|750|2799; Kahlúa|Coffee Liqueur|750|2399
    Aperol|Aperitivo|750|2599; Jägermeister|Herbal Liqueur|750|2299`,
  other: `Fever-Tree|Tonic Water|500|299; Fever-Tree|Ginger Beer|500|299; Coca-Cola|Classic|2000|319; Angostura|Aromatic Bitters|118|1099
    White Claw|Black Cherry|355|249; Angry Orchard|Crisp Apple Cider|355|259; House|Bag of Ice|0|299; House|Corkscrew|0|699`,
};

export const DEMO_PRODUCTS = Object.entries(SHELVES)
  .flatMap(([category, list]) =>
    list.split(/[;\n]\s*/).map((entry) => [category, ...entry.split('|')]),
  )
  .map(([category, brand, name, sizeMl, price], i) => ({
    brand,
    name,
    category,
    sizeMl: Number(sizeMl),
    salePrice: Number(price),
    costPrice: Math.round(price * (0.66 + (i % 9) / 100)),
    reorderLevel: price < 600 ? 24 : 6,
    // Codes that start with 2 are reserved for a shop's own use.
    barcode: String(200_000_000_100 + i),
  }));
