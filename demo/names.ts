// Made-up parties for the generated practice.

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
    'State of Karnataka',
    'City Municipal Corporation',
    'Sahyadri Co-operative Bank Ltd.',
    'Deccan General Insurance Co.',
    'Arkavathi Valley Developers LLP',
    'Nandi Transport Pvt. Ltd.',
]

export const OUTCOME_NOTES = [
    'Witness absent. Last chance given.',
    'Reply filed, copy served.',
    'Chief examination recorded.',
    'Presiding officer on leave.',
    'Part heard.',
    'Time sought by the other side.',
]
