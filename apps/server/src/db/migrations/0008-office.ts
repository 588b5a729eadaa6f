export const office = /* sql */ `

`;
