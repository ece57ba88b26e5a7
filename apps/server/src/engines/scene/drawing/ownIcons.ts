/** Everyday objects that the emoji set lacks, on its grid of 32. */
export const OWN_ICONS: Record<string, string> = {
  remote: `<g transform="rotate(14 16 16)"><rect x="10" y="2.5" width="12" height="27" rx="3.5" fill="#636B78"/>
<circle cx="13.5" cy="6" r="1.4" fill="#F8312F"/><circle cx="18.5" cy="6" r="1.1" fill="#00D26A"/>
<circle cx="16" cy="12.5" r="3.6" fill="#E6E6E6"/><circle cx="16" cy="12.5" r="1.3" fill="#00A6ED"/>
<path d="M12 18h2v2h-2zm3 0h2v2h-2zm3 0h2v2h-2zm-6 3h2v2h-2zm3 0h2v2h-2zm3 0h2v2h-2zm-6 3h2v2h-2zm3 0h2v2h-2zm3 0h2v2h-2z" fill="#FFFFFF"/></g>`,
  easel: `<path d="M10 21h2L9 30H7zm10 0h2l3 9h-2z" fill="#D3883E"/><rect x="3" y="3" width="26" height="19" rx="1" fill="#FFFFFF"/>
<circle cx="10.5" cy="12.5" r="4.5" fill="#FCD53F"/><path d="M10.5 12.5V8a4.5 4.5 0 0 1 4.5 4.5z" fill="#F8312F"/>
<path d="M17.5 18v-4H20v4zm3.3 0v-7h2.5v7zm3.3 0V7h2.5v11z" fill="#00A6ED"/>`,
  fridge: `<rect x="8" y="2" width="16" height="28" rx="2" fill="#AEDDFF"/><path d="M8 12h16v.5H8z" fill="#636B78"/>
<path d="M10.5 6h1.2v4h-1.2zm0 9h1.2v6h-1.2z" fill="#FFFFFF"/><path d="M17 15.5l4 .5-.5 5-4-.5z" fill="#FCD53F"/>`,
  washer: `<rect x="5" y="3" width="22" height="27" rx="2" fill="#F4F4F4"/><path d="M8 5.5h7V8H8z" fill="#AEDDFF"/>
<circle cx="23" cy="6.8" r="1.5" fill="#F8312F"/><circle cx="16" cy="19" r="7.8" fill="#D3D3D3"/>
<circle cx="16" cy="19" r="5.6" fill="#FFFFFF"/><path d="M10.4 19q2.8-2.5 5.6 0t5.6 0a5.6 5.6 0 0 1-11.2 0z" fill="#00A6ED"/>`,
  cooler: `<rect x="2" y="6" width="28" height="11" rx="2.5" fill="#F4F4F4"/><path d="M5 13.5h22V15H5z" fill="#9B9B9B"/>
<circle cx="26" cy="9.5" r=".9" fill="#00D26A"/><path d="M9 19.5h2q0 5-3.5 8L6 26q3-2.5 3-6.5zm6 0h2V28h-2zm6 0h2q0 4 3 6.5l-1.5 1.5q-3.5-3-3.5-8z" fill="#AEDDFF"/>`,
};
