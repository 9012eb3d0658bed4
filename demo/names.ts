// Made-up parties and courts for the generated practice.

export const COURTS = [
    ['Principal District & Sessions Judge, Pune', 'PDJ'],
    ['II Additional District Judge, Pune', 'ADJ II'],
    ['IV Additional District Judge, Pune', 'ADJ IV'],
    ['Civil Judge (Senior Division), Pune', 'CJ(SD)'],
    ['Judicial Magistrate First Class, Court 7', 'JMFC 7'],
    ['Family Court, Shivajinagar', 'FC'],
    ['Motor Accident Claims Tribunal, Pune', 'MACT'],
    ['District Consumer Commission, Pune', 'DCDRC'],
    ['Debts Recovery Tribunal, Pune', 'DRT'],
    ['High Court of Bombay', 'HC'],
] as const

export const GIVEN_NAMES =
    'Aarti Abdul Anil Anjali Asha Bhaskar Deepa Dinesh Farida Ganesh Geeta Harpreet Imran Jaya Joseph Kavita Kiran Lata Mahesh Meena Mohan Nasreen Nitin Pooja Prakash Radha Rajesh Rekha Sanjay Shabana Sunil Sushma Tanvi Uday Vijay Yusuf'.split(
        ' ',
    )

export const FAMILY_NAMES =
    'Agarwal Ansari Bhosale Chavan Deshmukh Deshpande Fernandes Gaikwad Gill Iyer Jadhav Joshi Kale Kamble Khan Kulkarni Mehta More Naik Nair Patil Pawar Pillai Rao Reddy Salunkhe Shah Shaikh Shinde Thakur Wagh Yadav'.split(
        ' ',
    )

export const DEVANAGARI_NAMES = ['राम पाटील', 'सीमा जोशी', 'गणेश शिंदे', 'लता देशमुख']

export const BODIES = [
    'State of Maharashtra',
    'Pune Municipal Corporation',
    'Sahyadri Co-operative Bank Ltd.',
    'Deccan General Insurance Co.',
    'Mula Valley Developers LLP',
    'Indrayani Transport Pvt. Ltd.',
]

export const OUTCOME_NOTES = [
    'Witness absent. Last chance given.',
    'Reply filed, copy served.',
    'Chief examination recorded.',
    'Presiding officer on leave.',
    'Part heard.',
    'Time sought by the other side.',
]
