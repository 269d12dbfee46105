import {mergePages} from './paging';

it('lists an item once when an insertion pushes it onto the next page', () => {
  const pages = [
    {items: [{id: 'c'}, {id: 'b'}], totalCount: 3},
    {items: [{id: 'b'}, {id: 'a'}], totalCount: 4},
  ];
  const {items} = mergePages({pages, pageParams: [0, 2]});
  expect(items.map(({id}) => id)).toEqual(['c', 'b', 'a']);
});
