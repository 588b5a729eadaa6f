export const carpool = /* sql */ `

`;
