import { parseIngredientLine } from './parseIngredientLine';

test.each([
  ['500g flour', 500, 'g', 'flour'],
  ['500 G FLOUR', 500, 'g', 'FLOUR'],
  ['500 grams of flour', 500, 'g', 'flour'],
  ['500 gr. de farine', 500, 'g', 'farine'],
  ['¾ l milk', 0.75, 'l', 'milk'],
  ['1 1/2 litres water', 1.5, 'l', 'water'],
  ['1-1/2 kg flour', 1.5, 'kg', 'flour'],
  ['1½kg flour', 1.5, 'kg', 'flour'],
  ['1,25 kg rye', 1.25, 'kg', 'rye'],
  ['1,5 kg flour', 1.5, 'kg', 'flour'],
  ['1 500 g flour', 1500, 'g', 'flour'],
  ['Flour 1 000 g', 1000, 'g', 'Flour'],
  ['1.1 dl cream', 110, 'ml', 'cream'],
  ['25 cl milk', 250, 'ml', 'milk'],
  ['cream 0.25 l', 0.25, 'l', 'cream'],
  ['00 flour 500 g', 500, 'g', '00 flour'],
  ['500 g 00 flour', 500, 'g', '00 flour'],
  ['Flour type 55 500 g', 500, 'g', 'Flour type 55'],
  ['Flour T65 500g', 500, 'g', 'Flour T65'],
  ['70% chocolate 200 g', 200, 'g', '70% chocolate'],
  ['Salt: 10 g', 10, 'g', 'Salt'],
  ['Salt – 10 g', 10, 'g', 'Salt'],
  ['Salt (10 g)', 10, 'g', 'Salt'],
  ['Salt.....10 g', 10, 'g', 'Salt'],
  ['Salt,10,g', 10, 'g', 'Salt'],
  ['Water\t680\tg\t68%', 680, 'g', 'Water'],
  ['Water 680 g 68%', 680, 'g', 'Water'],
  ['| Water | 68% | 680 g |', 680, 'g', 'Water'],
  ['500\tg\tflour', 500, 'g', 'flour'],
  ['- 10 g salt', 10, 'g', 'salt'],
  ['▢ **10 g** salt', 10, 'g', 'salt'],
  ['Water *3 dl*', 300, 'ml', 'Water'],
  ['1/2 cup ( 100g ) rice', 100, 'g', 'rice'],
  ['(Optional) 30g cocoa', 30, 'g', 'cocoa'],
  ['2. 350 ml water', 350, 'ml', 'water'],
  ['100g/3½oz sugar', 100, 'g', 'sugar'],
  ['700g/1lb 8oz flour', 700, 'g', 'flour'],
  ['60ml/2fl oz cream', 60, 'ml', 'cream'],
  ['4oz (100g) butter', 100, 'g', 'butter'],
  ['125g/4½ caster sugar', 125, 'g', 'caster sugar'],
  ['2 tbsp butter (25 g)', 25, 'g', 'butter'],
  ['1 tsp salt 5 mL', 5, 'ml', 'salt'],
  ['2 sticks (113 g each) butter', 226, 'g', 'butter'],
  ['2 x 400ml coconut milk', 800, 'ml', 'coconut milk'],
  ['Coconut milk 400 ml x 2', 800, 'ml', 'Coconut milk'],
  ['2 400g tins of cherries', 800, 'g', 'cherries'],
  ['2 (14 oz/397 g) cans condensed milk', 794, 'g', 'condensed milk'],
  ['1 sachet (7 g) yeast', 7, 'g', 'yeast'],
  ['250 g butter, softened', 250, 'g', 'butter'],
  ['Butter, softened: 250 g', 250, 'g', 'Butter'],
  ['200 g soft, pitted dates', 200, 'g', 'soft, pitted dates'],
  ['50 g apricot, peach or plum jam', 50, 'g', 'apricot, peach or plum jam'],
  ['3 eggs', 3, 'unit', 'eggs'],
  ['Two large eggs', 2, 'unit', 'large eggs'],
  ['3 L eggs', 3, 'unit', 'large eggs'],
  ['Eggs – 3 large', 3, 'unit', 'Eggs'],
  ['Milk: 200 ml warm', 200, 'ml', 'Milk'],
  ['Salt10g', 10, 'g', 'Salt'],
  ['20 dag Mehl', 200, 'g', 'Mehl'],
  ['Eggs: 3', 3, 'unit', 'Eggs'],
  ['Vanilla pod x 2', 2, 'unit', 'Vanilla pod'],
  ['6 pcs cardamom', 6, 'unit', 'cardamom'],
  ['2 dozen eggs', 24, 'unit', 'eggs'],
  ['2 lemons', 2, 'unit', 'lemons'],
  ['Zest of 2 lemons', 2, 'unit', 'lemons'],
])('reads %j', (text, qty, unit, name) => {
  expect(parseIngredientLine(text)).toMatchObject({
    amount: { value: { qty, unit } },
    name,
    hasExtraAmount: false,
  });
});

test.each([
  ['2 tbsp honey', /Not a metric/],
  ['1 heaped tsp cinnamon', /Not a metric/],
  ['1 loosely packed cup mint', /Not a metric/],
  ['1 lb 8 oz apples', /Not a metric/],
  ['2 EL Zucker', /Not a metric/],
  ['a pinch of salt', /Not a metric/],
  ['1 tsp yeast dissolved in 50 ml', /Not a metric/],
  ['2 tbsp butter, cut into 4 pieces', /Not a metric/],
  ['1 tightly packed tablespoon mint', /unclear/],
  ['½ in piece of ginger', /unclear/],
  ['300-350 ml water', /range/],
  ['300 ml to 350 ml water', /range/],
  ['Water 300–350 g', /range/],
  ['2 or 3 eggs', /range/],
  ['salt to taste', /No amount/],
  ['00 flour', /No amount/],
  ['Flour type 55', /No amount/],
  ['500 flour', /No unit/],
  ['Salt 10', /No unit/],
  ['500 g', /No ingredient/],
  ['0 g salt', /more than 0/],
  ['1,500 kg flour', /two ways/],
  ['1.500 g flour', /two ways/],
  ['11/2 kg flour', /unclear/],
  ['4 150 g pears', /unclear/],
  ['Flour 1 500 g', /unclear/],
  ['1 kg 500 g flour', /unclear/],
  ['100 g + 20 g sugar', /unclear/],
  ['2 tins (400 g) cherries', /unclear/],
  ['400 ml coconut milk x 2', /unclear/],
  ['200 g flour and 100 g sugar', /unclear/],
  ['2 eggs and 1 yolk', /unclear/],
  ['9999999999 g flour', /most allowed/],
])('flags %j', (text, message) => {
  expect(parseIngredientLine(text).amount).toMatchObject({
    ok: false,
    message: expect.stringMatching(message),
  });
});

test.each([
  '100 g butter, plus 20 g for the tin',
  '100 g butter (plus 20 g for the tin)',
  '2 eggs + 1 yolk',
  '500 g flour, 10 g salt',
  'Flour 500 g, salt 10 g',
  '200 ml milk mixed with 75 ml water',
])('notices the second amount in %j', text => {
  expect(parseIngredientLine(text).hasExtraAmount).toBe(true);
});

test('keeps the name of a flagged line', () => {
  expect(parseIngredientLine('2 tbsp of honey, warmed').name).toBe('honey');
});

test('collects remarks after a comma and in brackets', () => {
  const line = parseIngredientLine('250 g butter (82% fat), softened');
  expect(line.remark).toBe('softened, 82% fat');
});
